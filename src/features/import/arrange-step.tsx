import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportedDraft } from '@/domain/drafts/parse-draft-text';
import { type Genre, GENRES } from '@/domain/genre';
import type { SlotKey } from '@/domain/skeleton';
import type { Work } from '@/domain/works/work';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { createDraft } from '@/services/pieces/create-draft';
import { ExpandButton } from '@/ui/expand-button';
import { Notice } from '@/ui/notice';
import { SegmentedControl } from '@/ui/segmented-control';
import { StackHeader } from '@/ui/stack-header';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { VirtualList } from '@/ui/virtual-list';

import { ArrangeFooter } from './arrange-footer';
import { CardSection } from './card-section';
import { DraftLineRow } from './draft-line-row';
import { type ArrangeRow, type LineRow, listArrangeRows } from './list-arrange-rows';
import { SlotHeaderRow } from './slot-header-row';
import { SlotPickerSheet } from './slot-picker-sheet';
import { useArrangement } from './use-arrangement';

interface ArrangeStepProps {
  draft: ImportedDraft;
  /** The work that the draft joins, which also sets its genre. */
  work: Work | null;
  title: string;
  isConfirmDisabled: boolean;
  onChangeTitle: (title: string) => void;
  onBack: () => void;
  onCreated: (pieceId: string) => void;
}

export function ArrangeStep({
  draft,
  work,
  title,
  isConfirmDisabled,
  onChangeTitle,
  onBack,
  onCreated,
}: ArrangeStepProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [selectedGenre, setSelectedGenre] = useState<Genre>('essay');
  const [expandedSlotKeys, setExpandedSlotKeys] = useState<SlotKey[]>([]);
  const [selectedLine, setSelectedLine] = useState<LineRow | null>(null);
  const genre = work?.genre ?? selectedGenre;
  const { slots, lineCount, moveLine, moveSlotStart, fillAllSlots } = useArrangement(draft, genre);
  const importAction = useAction(async () =>
    onCreated(await createDraft(services, { genre, workId: work?.id, title, slots })),
  );

  function toggleSlot(slotKey: SlotKey): void {
    setExpandedSlotKeys((keys) =>
      keys.includes(slotKey) ? keys.filter((key) => key !== slotKey) : [...keys, slotKey],
    );
  }

  function renderRow(row: ArrangeRow): ReactNode {
    switch (row.kind) {
      case 'header':
        return (
          <SlotHeaderRow
            slot={row.slot}
            lineCount={lineCount}
            onMoveStart={(offset) => moveSlotStart(row.slot, offset)}
          />
        );
      case 'line':
        return (
          <DraftLineRow
            row={row}
            onPress={slots.length > 1 ? () => setSelectedLine(row) : undefined}
          />
        );
      case 'toggle':
        return (
          <CardSection position="middle">
            <ExpandButton
              label={
                row.isExpanded
                  ? t('import.arrange.collapse')
                  : t('import.arrange.showHidden', { lineCount: row.lineCount })
              }
              isExpanded={row.isExpanded}
              onPress={() => toggleSlot(row.slotKey)}
            />
          </CardSection>
        );
    }
  }

  return (
    <>
      <StackHeader title={t('import.arrange.title')} onBack={onBack} />
      <VirtualList
        data={listArrangeRows(slots, expandedSlotKeys)}
        keyExtractor={(row) => row.key}
        renderItem={({ item }) => renderRow(item)}
        ListHeaderComponent={
          <View style={styles.form}>
            <TextField
              label={t('editor.title')}
              variant="literature"
              defaultValue={title}
              placeholder={t('import.arrange.titlePlaceholder')}
              enterKeyHint="done"
              onChangeText={onChangeTitle}
            />
            {work ? (
              <Notice tone="info" message={t('import.arrange.joinsWork', { title: work.title })} />
            ) : (
              <SegmentedControl
                label={t('import.arrange.genre')}
                options={GENRES}
                value={genre}
                getOptionLabel={(option) => t(`common.genre.${option}`)}
                onChange={setSelectedGenre}
              />
            )}
            {slots.length > 1 && (
              <Text variant="caption" color="textSecondary">
                {t('import.arrange.instructions')}
              </Text>
            )}
          </View>
        }
      />
      <ArrangeFooter
        slots={slots}
        importAction={importAction}
        isConfirmDisabled={isConfirmDisabled}
        onFillAllSlots={fillAllSlots}
      />
      {selectedLine && (
        <SlotPickerSheet
          line={selectedLine}
          slots={slots}
          onSelect={(slotIndex) => moveLine(selectedLine.lineIndex, slotIndex)}
          onClose={() => setSelectedLine(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ form: { gap: 12, paddingTop: 4 } });
