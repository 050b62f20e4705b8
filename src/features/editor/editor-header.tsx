import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { hasText } from '@/domain/drafts/piece-content';
import { getPieceRoute } from '@/providers/routes';
import type { PieceSession } from '@/services/pieces/piece-session';
import { IconButton } from '@/ui/icon-button';
import { StackHeader } from '@/ui/stack-header';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/ui/theme';
import { useShowToast } from '@/ui/toast';
import { Touchable } from '@/ui/touchable';

import { useEmptySlotsMessage } from './use-empty-slots-message';

interface EditorHeaderProps {
  session: PieceSession;
  onFinish: () => void;
  onOpenMenu: () => void;
}

export function EditorHeader({ session, onFinish, onOpenMenu }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <StackHeader content={<SaveStatusText session={session} />}>
      {isKeyboardVisible && (
        <IconButton
          icon={KeyboardOff}
          label={t('editor.hideKeyboard')}
          color="textSecondary"
          onPress={() => Keyboard.dismiss()}
        />
      )}
      <Touchable
        onPress={() => router.navigate(getPieceRoute(session.piece.id, 'revise'))}
        style={styles.action}
      >
        <Text variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('editor.revise')}
        </Text>
      </Touchable>
      {session.piece.finishedAt === null && <FinishButton session={session} onFinish={onFinish} />}
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={onOpenMenu} />
    </StackHeader>
  );
}

function SaveStatusText({ session }: { session: PieceSession }): ReactNode {
  const { t } = useTranslation();
  const saveStatus = useStore(session.store, (state) =>
    hasText(state.content) ? state.saveStatus : null,
  );
  const genreLabel = t(`common.genre.${session.piece.genre}`);
  return (
    <Text
      variant="caption"
      color={saveStatus === 'failed' ? 'accent' : 'textSecondary'}
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {saveStatus ? `${genreLabel} · ${t(`editor.status.${saveStatus}`)}` : genreLabel}
    </Text>
  );
}

function FinishButton({ session, onFinish }: Omit<EditorHeaderProps, 'onOpenMenu'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const emptySlotsMessage = useEmptySlotsMessage(session);
  const label = (
    <Text
      variant="label"
      color={emptySlotsMessage ? 'textPrimary' : 'accent'}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {t('editor.finish')}
    </Text>
  );

  if (!emptySlotsMessage) {
    return (
      <Touchable onPress={onFinish} style={styles.action}>
        {label}
      </Touchable>
    );
  }
  // A disabled button receives no press, so its parent explains why it is disabled.
  return (
    <Pressable accessible={false} onPress={() => showToast({ message: emptySlotsMessage })}>
      <Touchable
        disabled
        accessibilityHint={emptySlotsMessage}
        style={[styles.action, styles.disabledAction]}
      >
        {label}
      </Touchable>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 8 },
  disabledAction: { pointerEvents: 'none' },
});
