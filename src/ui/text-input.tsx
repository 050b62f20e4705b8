import { useFocusEffect } from 'expo-router';
import {
  type ReactNode,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { type TypographyProps, useTypography } from './text';
import { useTheme } from './theme-context';
import { type TextSelection, useUncontrolledText } from './use-uncontrolled-text';

export interface TextInputHandle {
  /** Without `selection`, the caret stays where it is. */
  focus(selection?: TextSelection): void;
  isFocused(): boolean;
  getSelection(): TextSelection;
  /** Replaces the whole text, takes focus, and calls `onChangeText`. */
  replaceText(text: string, caretIndex: number): void;
}

export interface TextInputProps
  extends
    Omit<NativeTextInputProps, 'maxLength' | 'onSelectionChange' | 'selection' | 'value'>,
    TypographyProps {
  'aria-label': string;
  ref?: Ref<TextInputHandle>;
}

/**
 * A borderless input. It is uncontrolled, because `value` and `maxLength` can break Korean
 * composition. It reads `defaultValue` when it mounts, and loses focus when its screen does.
 */
export function TextInput({
  ref,
  defaultValue = '',
  variant,
  color,
  scale,
  style,
  onChangeText,
  onFocus,
  ...props
}: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { lineHeight, ...typography } = useTypography({ variant, color, scale });
  const inputRef = useRef<NativeTextInput>(null);
  const selectionRef = useRef<TextSelection | null>(null);
  const { textProps, recordText, sendSelection } = useUncontrolledText(
    defaultValue,
    JSON.stringify([typography, fontScale]),
  );

  // Focus follows the selection, so that keyboard avoidance measures the new caret position.
  const isSendingSelection = 'selection' in textProps;
  useEffect(() => {
    if (isSendingSelection) inputRef.current?.focus();
  }, [isSendingSelection]);

  useFocusEffect(useCallback(() => () => inputRef.current?.blur(), []));

  function changeText(text: string): void {
    recordText(text);
    onChangeText?.(text);
  }

  function focusInput(selection?: TextSelection): void {
    if (!selection) return inputRef.current?.focus();
    selectionRef.current = selection;
    sendSelection(selection);
  }

  useImperativeHandle(ref, () => ({
    focus: focusInput,
    isFocused: () => inputRef.current?.isFocused() ?? false,
    getSelection: () =>
      selectionRef.current ?? { start: defaultValue.length, end: defaultValue.length },
    replaceText(text, caretIndex) {
      changeText(text);
      focusInput({ start: caretIndex, end: caretIndex });
    },
  }));

  return (
    <NativeTextInput
      ref={inputRef}
      autoCapitalize="none"
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      lineBreakStrategyIOS="hangul-word"
      placeholderTextColor={colors.textSecondary}
      selectionColor={Platform.select({ android: colors.accentMuted, default: colors.accent })}
      selectionHandleColor={colors.accent}
      // iOS draws a single line off-center when it has a line height.
      style={[
        styles.input,
        typography,
        props.multiline && [styles.multiline, { lineHeight }],
        style,
      ]}
      onChangeText={changeText}
      onFocus={(event) => {
        // Android reports no selection when the first tap puts the caret at index 0.
        if (Platform.OS === 'android') selectionRef.current ??= { start: 0, end: 0 };
        onFocus?.(event);
      }}
      onSelectionChange={(event) => {
        selectionRef.current = event.nativeEvent.selection;
      }}
      {...textProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, paddingTop: 0 },
  multiline: { textAlignVertical: 'top' },
});
