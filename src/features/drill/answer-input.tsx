import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DrillStep } from '@/domain/drills/session-state';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { TextInput, type TextInputHandle } from '@/ui/text-input';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

interface AnswerInputProps {
  step: DrillStep;
  onChangeAnswer: (answer: string) => void;
}

export function AnswerInput({
  step: { drill, answer, grade },
  onChangeAnswer,
}: AnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInputHandle>(null);
  // On a first try the keyboard stays closed, so that the learner can read the whole source.
  const [autoFocus, setAutoFocus] = useState(grade !== null);
  const [resetCount, setResetCount] = useState(0);

  /** Remounts the input, which also discards a syllable that is being composed. */
  function resetAnswer(): void {
    setAutoFocus(inputRef.current?.isFocused() ?? false);
    setResetCount(resetCount + 1);
    onChangeAnswer(drill.source);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="captionStrong" color="textSecondary" style={styles.label}>
          {t('drill.answer.label')}
        </Text>
        <Touchable disabled={answer === drill.source} onPress={resetAnswer} style={styles.row}>
          <Icon icon={RotateCcw} size={14} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t('drill.answer.reset')}
          </Text>
        </Touchable>
      </View>
      <TextInput
        key={`${drill.id}-${resetCount}`}
        ref={inputRef}
        aria-label={t('drill.answer.label')}
        variant="manuscript"
        multiline
        scrollEnabled={false}
        autoFocus={autoFocus}
        defaultValue={answer}
        onChangeText={onChangeAnswer}
        style={styles.input}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingTop: 3, borderColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 1 },
  input: { minHeight: 64 },
}));
