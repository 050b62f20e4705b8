import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/ui/dialog';

interface LeaveConfirmationProps {
  hasEdits: boolean;
  hasUnsavedAttempts: boolean;
}

/** Intercepts the close button, Android Back and the back gesture while leaving would lose data. */
export function LeaveConfirmation({
  hasEdits,
  hasUnsavedAttempts,
}: LeaveConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasEdits || hasUnsavedAttempts, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <Dialog
      title={t('drill.session.leaveTitle')}
      message={t(`drill.session.${hasUnsavedAttempts ? 'leaveUnsaved' : 'leaveWithEdits'}`)}
      confirmLabel={t('drill.session.leave')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
