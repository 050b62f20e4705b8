import Check from 'lucide-react-native/icons/check';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Drill } from '@/domain/drills/drill';
import type { Grade } from '@/domain/drills/grade-answer';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { MOTION_DURATION_MS, RADII } from '@/ui/theme';
import { useTheme } from '@/ui/theme-context';

import { CheckList } from './check-list';
import { describeChecks } from './describe-checks';

export function ResultFeedback({ drill, grade }: { drill: Drill; grade: Grade }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.feedback}>
      <Verdict passed={grade.passed} />
      <CheckList checks={describeChecks(t, grade.checkResults)} />
      <Card variant="inset" style={styles.answers}>
        <Text variant="captionStrong" color="textSecondary">
          {t('drill.result.modelAnswer')}
        </Text>
        <Text variant="manuscript">{drill.modelAnswer}</Text>
        <Text variant="caption" color="textSecondary">
          {drill.explanation}
        </Text>
        <Text variant="captionStrong" color="textSecondary" style={styles.alternativesLabel}>
          {t('drill.result.otherAnswers')}
        </Text>
        <View style={styles.alternatives}>
          {drill.alternativeAnswers.map((answer) => (
            <Text key={answer} variant="excerpt">
              {answer}
            </Text>
          ))}
        </View>
      </Card>
    </View>
  );
}

function Verdict({ passed }: { passed: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = passed ? 'success' : 'accent';
  const message = t(passed ? 'drill.result.passed' : 'drill.result.failed');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.verdict}>
      <Animated.View
        entering={ZoomIn.duration(MOTION_DURATION_MS)}
        style={[styles.badge, { backgroundColor: colors[color] }]}
      >
        <Icon icon={passed ? Check : PenLine} size={18} color="onAccent" />
      </Animated.View>
      <Text role="heading" variant="title" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { gap: 14 },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  badge: { padding: 7, borderRadius: RADII.pill },
  message: { flex: 1 },
  answers: { gap: 4 },
  alternatives: { gap: 10 },
  alternativesLabel: { marginTop: 12 },
});
