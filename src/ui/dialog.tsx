import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { Overlay } from './overlay';
import { OverlayTitle } from './overlay-title';
import { Text } from './text';
import { RADII, SCREEN_MARGIN } from './theme';
import { createThemedStyles } from './theme-context';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  /** Shown between the message and the buttons, such as a `TextField`. */
  children?: ReactNode;
}

/** A confirmation that stays above the keyboard. It is open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  isConfirmDisabled,
  isBusy,
  onConfirm,
  onClose,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);

  /** The keyboard shrinks the dialog, and iOS does not scroll to an input at its end. */
  function revealEndOnShrink({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height < viewportHeightRef.current)
      scrollViewRef.current?.scrollToEnd({ animated: false });
    viewportHeightRef.current = layout.height;
  }

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          role="dialog"
          style={[styles.dialog, { marginTop: top + 8, marginBottom: bottom + 8 }]}
        >
          <ScrollView
            ref={scrollViewRef}
            onLayout={revealEndOnShrink}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <OverlayTitle>{title}</OverlayTitle>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={onClose}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              disabled={isConfirmDisabled}
              isBusy={isBusy}
              onPress={() => onConfirm()}
              style={styles.action}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    gap: 20,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, minWidth: '40%' },
}));
