import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSkeletonSlot } from '@/catalog/skeletons';
import { type ArrangedSlot, countMovedLines } from '@/domain/drafts/slot-boundaries';
import { useLanguage } from '@/providers/use-language';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import type { LineRow } from './list-arrange-rows';

interface SlotPickerSheetProps {
  line: LineRow;
  slots: readonly ArrangedSlot[];
  onSelect: (slotIndex: number) => void;
  onClose: () => void;
}

export function SlotPickerSheet({
  line,
  slots,
  onSelect,
  onClose,
}: SlotPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Sheet title={t('import.arrange.chooseSlot')} onClose={onClose}>
      <Text variant="caption" color="textSecondary">
        {t('import.arrange.keepsOrder')}
      </Text>
      <Card variant="inset" style={styles.excerpt}>
        <Text variant="excerpt" numberOfLines={4}>
          {line.text}
        </Text>
      </Card>
      {slots.map((slot) => {
        const movedCount = countMovedLines(slot, line.lineIndex);
        const isCurrent = movedCount === 0;
        return (
          <ListRow
            key={slot.slotKey}
            role="radio"
            aria-checked={isCurrent}
            label={getSkeletonSlot(slot.slotKey, language).label}
            description={
              isCurrent
                ? t('import.arrange.currentSlot')
                : t('import.arrange.movedCount', { count: movedCount })
            }
            accessory={isCurrent && <Icon icon={Check} size={20} color="accent" />}
            onPress={() => {
              onClose();
              onSelect(slot.slotIndex);
            }}
          />
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({ excerpt: { marginTop: 12, marginBottom: 4 } });
