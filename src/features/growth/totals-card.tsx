import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GrowthData } from '@/services/progress/load-growth';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

export function TotalsCard({ growth }: { growth: GrowthData }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Total
        label={t('growth.totals.finishedPieces')}
        value={t('growth.totals.pieceCount', { total: growth.finishedPieceCount })}
      />
      <Total
        label={t('growth.totals.characters')}
        value={t('growth.totals.characterCount', { total: growth.characterCount })}
      />
    </Card>
  );
}

function Total({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.total}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  total: { flexGrow: 1, minWidth: '45%', gap: 2 },
});
