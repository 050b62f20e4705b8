import { useIsFocused } from 'expo-router';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  acknowledgeMilestone,
  findMilestone,
  type Milestone,
} from '@/services/progress/milestones';
import { type Toast, useHideToast, useShowToast, useVisibleToast } from '@/ui/toast';

import { useServices } from './services-context';
import { useDatabaseQuery } from './use-database-query';
import { useToday } from './use-today';

/** Longer than a screen transition, so that a closing screen shows its own toast first. */
const ANNOUNCEMENT_DELAY_MS = 800;

function formatMilestone({ metGoal, earnedTitle }: Milestone, t: TFunction): string {
  const sentences = [
    metGoal &&
      t(`growth.milestone.${metGoal.streak === 1 ? 'firstGoal' : 'goal'}`, {
        streak: metGoal.streak,
      }),
    earnedTitle &&
      t('growth.milestone.title', { title: t(`growth.title.names.${earnedTitle.id}`) }),
  ];
  return sentences.filter(Boolean).join('\n');
}

/**
 * Announces a met goal or a new title once. The toast waits until the calling route is focused and
 * no other toast is visible, and is hidden when the route loses focus.
 */
export function useMilestoneToast(): void {
  const { t } = useTranslation();
  const { database } = useServices();
  const today = useToday();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const hideToast = useHideToast();
  const visibleToast = useVisibleToast();
  const [announcement, setAnnouncement] = useState<{ milestone: Milestone; toast: Toast }>();
  const { data: milestone } = useDatabaseQuery(['milestone', today], (connection) =>
    findMilestone(connection, today),
  );
  const canAnnounce = isFocused && visibleToast === null && milestone !== announcement?.milestone;

  const announceMilestone = useEffectEvent((newMilestone: Milestone) => {
    const toast = { message: formatMilestone(newMilestone, t), isQuiet: true };
    setAnnouncement({ milestone: newMilestone, toast });
    showToast(toast);
    // A failed write only repeats the announcement at the next launch.
    database
      .write((connection) => acknowledgeMilestone(connection, newMilestone))
      .catch(() => undefined);
  });

  useEffect(() => {
    if (!milestone || !canAnnounce) return;
    const timer = setTimeout(() => announceMilestone(milestone), ANNOUNCEMENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [milestone, canAnnounce]);

  useEffect(() => {
    if (!isFocused && announcement) hideToast(announcement.toast);
  }, [isFocused, announcement, hideToast]);
}
