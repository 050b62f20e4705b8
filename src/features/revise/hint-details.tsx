import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSpanContext } from '@/domain/revise/get-span-context';
import { getSplitIndexes, type Hint } from '@/domain/revise/hint';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { RADII } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';

import { SplitMarker } from './split-marker';

/** The explanation, direction, split points and example of a hint. */
export function HintDetails({ hint }: { hint: Hint }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { explanation, hint: direction, example } = hint.rule;
  return (
    <>
      <Text color="textSecondary">
        {explanation} <Text>{direction}</Text>
      </Text>
      <SplitPoints hint={hint} />
      <Card
        variant="inset"
        accessible
        aria-label={t('revise.hint.example', example)}
        style={styles.panel}
      >
        <Text variant="excerpt" color="textSecondary">
          {example.before}
        </Text>
        <Text variant="excerpt">→ {example.after}</Text>
      </Card>
    </>
  );
}

function SplitPoints({ hint }: { hint: Hint }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const splitIndexes = getSplitIndexes(hint);
  if (splitIndexes.length === 0) return null;

  return (
    <View style={[styles.panel, styles.splitPoints]}>
      <Text variant="captionStrong" color="long">
        {t('revise.hint.splitPoints')}
      </Text>
      {splitIndexes.map((index) => {
        const { before, after } = getSpanContext(hint.paragraph.text, { start: index, end: index });
        return (
          <Text key={index} variant="excerpt">
            {before} <SplitMarker />
            {after}
          </Text>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: 4, marginTop: 6, paddingHorizontal: 14, paddingVertical: 12 },
  splitPoints: { borderRadius: RADII.card, backgroundColor: colors.longMuted },
}));
