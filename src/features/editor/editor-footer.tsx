import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PieceSession } from '@/services/pieces/piece-session';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { useEmptySlotsMessage } from './use-empty-slots-message';

interface EditorFooterProps {
  session: PieceSession;
  isFinishing: boolean;
  onFinish: () => void;
}

/** The next step, shown below the last slot. */
export function EditorFooter({ session, isFinishing, onFinish }: EditorFooterProps): ReactNode {
  const { t } = useTranslation();
  const emptySlotsMessage = useEmptySlotsMessage(session);

  if (session.piece.finishedAt !== null) {
    return emptySlotsMessage === null ? null : (
      <Notice tone="info" message={t('editor.willReturnToDraft')} />
    );
  }
  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textSecondary" align="center">
        {emptySlotsMessage ?? t('editor.readyToFinish')}
      </Text>
      {emptySlotsMessage === null && (
        <Button label={t('editor.finishPiece')} isBusy={isFinishing} onPress={onFinish} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 12, paddingTop: 8 } });
