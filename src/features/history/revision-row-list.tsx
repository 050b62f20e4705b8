import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSkeletonSlot } from '@/catalog/skeletons';
import { diffWords } from '@/domain/text/diff-words';
import type { ParagraphChange } from '@/domain/revisions/diff-paragraphs';
import type { RevisionRow } from '@/domain/revisions/revision-rows';
import { useLanguage } from '@/providers/use-language';
import { DiffText } from '@/ui/diff-text';
import { ExpandButton } from '@/ui/expand-button';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';

interface RevisionRowListProps {
  rows: RevisionRow[];
  header: ReactElement;
}

export function RevisionRowList({ rows, header }: RevisionRowListProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const visibleRows = rows.flatMap((row): RevisionRow[] =>
    row.kind === 'collapsed' && expandedKeys.includes(row.key) ? row.rows : [row],
  );

  function renderRow(row: RevisionRow): ReactNode {
    switch (row.kind) {
      case 'heading':
        return (
          <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
            {row.key === 'title' ? t('editor.title') : getSkeletonSlot(row.key, language).label}
          </Text>
        );
      case 'collapsed':
        return (
          <ExpandButton
            label={t('history.showUnchanged', { count: row.rows.length })}
            onPress={() => setExpandedKeys((keys) => [...keys, row.key])}
          />
        );
      default:
        return (
          <View style={styles.paragraph}>
            <ParagraphDiff change={row} />
          </View>
        );
    }
  }

  return (
    <VirtualList
      data={visibleRows}
      keyExtractor={(row) => row.key}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={header}
    />
  );
}

/** The word diff runs here, so that only the rows on screen compute it. */
function ParagraphDiff({ change }: { change: ParagraphChange }): ReactNode {
  const { t } = useTranslation();
  const { kind, text } = change;
  if (change.kind === 'edited') {
    const { oldText } = change;
    return (
      <DiffText
        parts={diffWords(oldText, text)}
        label={t('history.change.edited', { oldText, text })}
      />
    );
  }
  if (change.kind === 'unchanged') return <Text variant="manuscript">{text || ' '}</Text>;
  const parts = [{ value: text, added: kind === 'added', removed: kind === 'removed' }];
  return <DiffText parts={parts} label={t(`history.change.${change.kind}`, { text })} />;
}

const styles = StyleSheet.create({
  heading: { paddingTop: 20 },
  paragraph: { paddingTop: 8 },
});
