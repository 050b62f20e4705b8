import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { DrillResult } from '@/domain/drills/session-state';
import { Icon } from '@/ui/icon';
import { ManuscriptGrid } from '@/ui/manuscript-grid';
import { navigateBack } from '@/ui/navigate-back';
import { Text } from '@/ui/text';
import { SCREEN_MARGIN } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';

import { AdSlot } from './ad-slot';
import { DailyGoalProgress } from './daily-goal-progress';
import { StepFooter } from './step-footer';

const OUTCOME_ICONS = {
  passed: { icon: Check, color: 'success' },
  failed: { icon: Repeat, color: 'accent' },
  skipped: { icon: Minus, color: 'textSecondary' },
} as const;

interface SessionSummaryProps {
  results: readonly DrillResult[];
  onContinue: () => void;
}

export function SessionSummary({ results, onContinue }: SessionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <SummaryHeading results={results} />
        <DailyGoalProgress />
        <View>
          {results.map((result, index) => (
            <ResultRow key={index} result={result} hasDivider={index > 0} />
          ))}
        </View>
      </ScrollView>
      <AdSlot />
      <StepFooter
        primaryAction={{ label: t('common.done'), onPress: navigateBack }}
        secondaryAction={{ label: t('drill.summary.continue'), onPress: onContinue }}
      />
    </>
  );
}

function getHeadingVariant(
  passedCount: number,
  drillCount: number,
): 'allPassed' | 'somePassed' | 'nonePassed' {
  if (passedCount === drillCount) return 'allPassed';
  return passedCount > 0 ? 'somePassed' : 'nonePassed';
}

function SummaryHeading({ results }: { results: readonly DrillResult[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const drillCount = results.length;
  const passedCount = results.filter(({ outcome }) => outcome === 'passed').length;
  const variant = getHeadingVariant(passedCount, drillCount);
  const gridText = t(`drill.summary.${variant}.gridText`);

  return (
    <View style={styles.heading}>
      <ManuscriptGrid text={gridText} cellCount={gridText.length} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {t(`drill.summary.${variant}.title`, { passedCount, drillCount })}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`drill.summary.${variant}.description`)}
      </Text>
    </View>
  );
}

interface ResultRowProps {
  result: DrillResult;
  hasDivider: boolean;
}

function ResultRow({ result: { outcome, text }, hasDivider }: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, color } = OUTCOME_ICONS[outcome];
  const outcomeLabel = t(`drill.summary.outcome.${outcome}`);
  const isPassed = outcome === 'passed';

  return (
    <View
      accessible
      aria-label={`${outcomeLabel}: ${text}`}
      style={[styles.row, hasDivider && styles.divider]}
    >
      <View style={styles.icon}>
        <Icon icon={icon} size={17} color={color} />
      </View>
      <View style={styles.rowText}>
        <Text variant="excerpt" color={isPassed ? 'textPrimary' : 'textSecondary'}>
          {text}
        </Text>
        {!isPassed && (
          <Text variant="caption" color={color}>
            {outcomeLabel}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  heading: { alignItems: 'center', gap: 4, paddingVertical: 16 },
  title: { marginTop: 16 },
  row: { flexDirection: 'row', gap: 10, paddingVertical: 12 },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  icon: { paddingTop: 4 },
  rowText: { flex: 1 },
}));
