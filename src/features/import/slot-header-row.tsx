import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSkeletonSlot } from '@/catalog/skeletons';
import type { ArrangedSlot } from '@/domain/drafts/slot-boundaries';
import { countCharacters } from '@/domain/text/count-characters';
import { useLanguage } from '@/providers/use-language';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';

import { CardSection } from './card-section';

interface SlotHeaderRowProps {
  slot: ArrangedSlot;
  /** The number of lines in the whole draft. */
  lineCount: number;
  onMoveStart: (offset: -1 | 1) => void;
}

/** The top of a slot's card, with the buttons that move its start. An empty slot shows its guide. */
export function SlotHeaderRow({ slot, lineCount, onMoveStart }: SlotHeaderRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, guide } = getSkeletonSlot(slot.slotKey, useLanguage());
  const isEmpty = slot.lines.length === 0;

  return (
    <CardSection
      position={isEmpty ? 'whole' : 'top'}
      style={[styles.card, isEmpty && styles.emptyCard]}
    >
      <View style={styles.header}>
        <View style={styles.heading}>
          <Text role="heading" variant="captionStrong" color={isEmpty ? 'accent' : 'textPrimary'}>
            {label}
          </Text>
          <Text variant="caption" color={isEmpty ? 'accent' : 'textSecondary'}>
            {isEmpty
              ? t('import.arrange.emptySlot')
              : t('common.characterCount', { count: countCharacters(slot.text) })}
          </Text>
        </View>
        {slot.slotIndex > 0 && (
          <>
            <IconButton
              icon={ArrowUp}
              label={t('import.arrange.moveUp', { label })}
              disabled={slot.startIndex === 0}
              onPress={() => onMoveStart(-1)}
            />
            <IconButton
              icon={ArrowDown}
              label={t('import.arrange.moveDown', { label })}
              disabled={slot.startIndex === lineCount}
              onPress={() => onMoveStart(1)}
            />
          </>
        )}
      </View>
      {isEmpty && <Text color="textSecondary">{guide}</Text>}
    </CardSection>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { marginTop: 10 },
  emptyCard: {
    paddingBottom: 16,
    borderStyle: 'dashed',
    borderColor: colors.gridLine,
    backgroundColor: colors.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 44, marginRight: -10 },
  heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingVertical: 10 },
}));
