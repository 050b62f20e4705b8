import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { RADII } from './theme';
import { createThemedStyles } from './theme-context';

interface TextFieldProps extends Omit<TextInputProps, 'aria-label'> {
  label: string;
  errorMessage?: string;
}

/** A bordered `TextInput` with its label above and its error below. */
export function TextField({ label, errorMessage, style, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        style={[styles.input, errorMessage !== undefined && styles.invalid, style]}
        {...props}
      />
      {errorMessage !== undefined && (
        <Text role="alert" variant="caption" color="accent">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 8 },
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.accent },
}));
