import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParagraphEdit } from '@/services/revise/paragraph-edit';
import { Card } from '@/ui/card';
import { TextInput, type TextInputHandle } from '@/ui/text-input';
import { createThemedStyles } from '@/ui/theme-context';

interface ParagraphInputProps {
  edit: ParagraphEdit;
  onBlur: () => void;
}

/** A plain uncontrolled input that takes focus when it mounts. */
export function ParagraphInput({ edit, onBlur }: ParagraphInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInputHandle>(null);
  const [defaultValue] = useState(edit.getText);
  const caretIndex = edit.initialCaretIndex;

  useEffect(() => inputRef.current?.focus({ start: caretIndex, end: caretIndex }), [caretIndex]);

  return (
    <Card style={styles.card}>
      <TextInput
        ref={inputRef}
        aria-label={t('revise.edit.input')}
        variant="manuscript"
        multiline
        scrollEnabled={false}
        defaultValue={defaultValue}
        onBlur={onBlur}
        onChangeText={edit.setText}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The frame extends into the screen margin, so the text wraps as it did when highlighted.
  card: {
    marginHorizontal: -12,
    paddingHorizontal: 11,
    paddingVertical: 8,
    borderColor: colors.accent,
  },
}));
