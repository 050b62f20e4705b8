import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getHintId, type Hint } from '@/domain/revise/hint';
import { Divider } from '@/ui/divider';
import { SegmentedControl } from '@/ui/segmented-control';
import { SCREEN_MARGIN } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { useBackHandler } from '@/ui/use-back-handler';
import { VirtualList } from '@/ui/virtual-list';

import { EmptyListMessage } from './empty-list-message';
import { HintListItem } from './hint-list-item';

const HINT_STATUSES = ['active', 'dismissed'] as const;

type HintStatus = (typeof HINT_STATUSES)[number];

interface HintListProps {
  hintsByStatus: Record<HintStatus, readonly Hint[]>;
  onSelect: (hint: Hint) => void;
  onRestore: (hint: Hint) => void;
  onClose: () => void;
}

/** Covers its parent with the hints as ordinary buttons, which screen readers handle best. */
export function HintList({
  hintsByStatus,
  onSelect,
  onRestore,
  onClose,
}: HintListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [status, setStatus] = useState<HintStatus>('active');
  useBackHandler(onClose);

  return (
    <View style={styles.layer}>
      <View style={styles.statusControl}>
        <SegmentedControl
          label={t('revise.list.open')}
          options={HINT_STATUSES}
          value={status}
          getOptionLabel={(option) =>
            t(`revise.list.${option}`, { hintCount: hintsByStatus[option].length })
          }
          onChange={setStatus}
        />
      </View>
      <VirtualList
        key={status}
        data={hintsByStatus[status]}
        keyExtractor={getHintId}
        estimatedItemSize={80}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyListMessage message={t(`revise.list.empty.${status}`)} />}
        renderItem={({ item: hint }) => (
          <HintListItem
            hint={hint}
            onPress={() => (hint.isDismissed ? onRestore(hint) : onSelect(hint))}
          />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  statusControl: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
}));
