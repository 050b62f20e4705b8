import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatPieceText } from '@/domain/drafts/piece-text';
import type { PieceSession } from '@/services/pieces/piece-session';
import { Notice, type NoticeAction } from '@/ui/notice';
import { MAX_BAR_FONT_SCALE, SCREEN_MARGIN } from '@/ui/theme';

import { useTextActions } from './use-text-actions';

interface SaveFailureNoticeProps {
  session: PieceSession;
  message?: string;
  extraActions?: readonly NoticeAction[];
}

/** Offers Retry and Copy while the session's latest save has failed. */
export function SaveFailureNotice({
  session,
  message,
  extraActions = [],
}: SaveFailureNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { copyText } = useTextActions();
  const hasFailed = useStore(session.store, (state) => state.saveStatus === 'failed');
  if (!hasFailed) return null;

  const actions = [
    ...extraActions,
    {
      label: t('common.piece.copy'),
      onPress: () => copyText(formatPieceText(session.store.getState().content)),
    },
    { label: t('common.retry'), onPress: () => void session.flush() },
  ];
  return (
    <View style={styles.container}>
      <Notice
        tone="error"
        message={message ?? t('common.piece.saveFailed')}
        actions={actions}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 },
});
