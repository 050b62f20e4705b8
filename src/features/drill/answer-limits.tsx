import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Drill } from '@/domain/drills/drill';
import { countAnswerCharacters } from '@/domain/drills/find-answer-error';
import { countCompleteSentences } from '@/domain/drills/grade-answer';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';

/** The drill's limits on length and sentence count, with the counts of `answer`. */
export function AnswerLimits({ drill, answer }: { drill: Drill; answer: string }): ReactNode {
  const { maxLength, minSentences } = drill.checks;
  if (maxLength === null && minSentences === null) return null;
  return (
    <View style={styles.limits}>
      {maxLength !== null && (
        <AnswerLimit kind="maxLength" limit={maxLength} actual={countAnswerCharacters(answer)} />
      )}
      {minSentences !== null && (
        <AnswerLimit
          kind="minSentences"
          limit={minSentences}
          actual={countCompleteSentences(answer)}
        />
      )}
    </View>
  );
}

interface AnswerLimitProps {
  kind: 'maxLength' | 'minSentences';
  limit: number;
  actual: number;
}

function AnswerLimit({ kind, limit, actual }: AnswerLimitProps): ReactNode {
  const { t } = useTranslation();
  const isMet = kind === 'maxLength' ? actual <= limit : actual >= limit;
  const color = isMet ? 'success' : 'textSecondary';
  return (
    <View style={styles.limit}>
      <Icon icon={isMet ? CircleCheck : CircleDashed} size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.text}>
        {t(`drill.answer.${kind}`, { limit, actual })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  limits: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: 4 },
  limit: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
