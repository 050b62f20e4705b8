import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useServices } from '@/providers/services-context';
import { Divider } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { StackHeader } from '@/ui/stack-header';
import { Text } from '@/ui/text';
import { useContentPadding } from '@/ui/use-content-padding';

import { AdPrivacyRow } from './ad-privacy-row';
import { AdRemovalCard } from './ad-removal-card';
import { AppearanceSettings } from './appearance-settings';
import { DailyGoalSetting } from './daily-goal-setting';
import { DeleteAllDialog } from './delete-all-dialog';
import { DisclosureRow } from './disclosure-row';
import { ReminderSetting } from './reminder-setting';
import { SettingsSection } from './settings-section';

const LINKS = {
  styleRules: { icon: Highlighter, route: '/style-rules' },
  trash: { icon: Trash, route: '/trash' },
  backup: { icon: Archive, route: '/backup' },
  privacy: { icon: ShieldCheck, route: '/privacy' },
  credits: { icon: ScrollText, route: '/credits' },
} as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const contentPadding = useContentPadding();
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
        <SettingsSection title={t('settings.sections.habit')}>
          <DailyGoalSetting />
          <Divider />
          <ReminderSetting />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.appearance')}>
          <AppearanceSettings />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.writing')}>
          <LinkRow name="styleRules" />
          <Divider />
          <LinkRow name="trash" />
          <Divider />
          <LinkRow name="backup" />
        </SettingsSection>
        <SettingsSection title={t('purchase.section')}>
          <AdRemovalCard />
          <AdPrivacyRow />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.about')}>
          <LinkRow name="privacy" />
          <Divider />
          <LinkRow name="credits" />
        </SettingsSection>
        <ListRow
          icon={Eraser}
          label={t('settings.deleteAll.label')}
          isDestructive
          onPress={() => setIsDeleteDialogOpen(true)}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('common.appName')} · {t('settings.version', { version: appVersion })}
        </Text>
      </ScrollView>
      {isDeleteDialogOpen && <DeleteAllDialog onClose={() => setIsDeleteDialogOpen(false)} />}
    </Screen>
  );
}

function LinkRow({ name }: { name: keyof typeof LINKS }): ReactNode {
  const { t } = useTranslation();
  const { icon, route } = LINKS[name];
  return (
    <DisclosureRow
      icon={icon}
      label={t(`settings.links.${name}.label`)}
      description={t(`settings.links.${name}.description`)}
      onPress={() => router.navigate(route)}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: 28, paddingTop: 12 } });
