import { type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from 'react-native';

import { type TypographyProps, useTypography } from './text';
import { useTheme } from './theme-context';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends Omit<NativeTextInputProps, 'maxLength'>, TypographyProps {
  'aria-label': string;
  ref?: Ref<TextInputHandle>;
}

/**
 * A borderless input. `value` and `maxLength` can break Korean composition, so pass a constant
 * `defaultValue`, keep the text from `onChangeText` unchanged, and reset the input with `key`.
 */
export function TextInput({ variant, color, scale, style, ...props }: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { lineHeight, ...typography } = useTypography({ variant, color, scale });
  return (
    <NativeTextInput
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
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, paddingTop: 0 },
  multiline: { textAlignVertical: 'top' },
});
