import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { CardSection } from './card-section';
import type { LineRow } from './list-arrange-rows';

interface DraftLineRowProps {
  row: LineRow;
  /** Absent when the skeleton has no other slot to move the line to. */
  onPress?: () => void;
}

export function DraftLineRow({ row, onPress }: DraftLineRowProps): ReactNode {
  const { t } = useTranslation();
  const style = [styles.line, row.followsBlankLine && !row.isFirst && styles.blockStart];
  const text = (
    <Text variant="excerpt" scale={1.05} numberOfLines={2}>
      {row.text}
    </Text>
  );
  return (
    <CardSection position={row.isLast ? 'bottom' : 'middle'}>
      {onPress ? (
        <Touchable
          accessibilityHint={t('import.arrange.chooseSlot')}
          onPress={onPress}
          style={style}
        >
          {text}
        </Touchable>
      ) : (
        <View style={style}>{text}</View>
      )}
    </CardSection>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center', paddingVertical: 4 },
  blockStart: { marginTop: 10 },
});
