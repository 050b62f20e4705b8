import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { WorkSummary } from '@/domain/works/work';
import { getWorkRoute } from '@/providers/routes';
import { Text } from '@/ui/text';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { VirtualList } from '@/ui/virtual-list';

import { WorkCover } from '../cover/work-cover';
import { useCaptionFormat } from '../use-caption-format';
import { COLUMN_GAP, computeShelfLayout } from './compute-shelf-layout';

/** Each cell holds half of the gap on either side, which leaves room for the cover's shadow. */
const CELL_MARGIN = COLUMN_GAP / 2;

export function Shelf({ works }: { works: WorkSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { joinParts } = useCaptionFormat();
  const windowWidth = useWindowDimensions().width;
  const [shelfWidth, setShelfWidth] = useState(Math.min(windowWidth, MAX_CONTENT_WIDTH));
  const { columnCount, coverWidth } = computeShelfLayout(shelfWidth);
  const finishedPieceCount = works.reduce((total, work) => total + work.finishedPieceCount, 0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setShelfWidth(layout.width);
  }

  return (
    <View onLayout={handleLayout} style={styles.shelf}>
      <VirtualList
        key={columnCount}
        data={works}
        extraData={coverWidth}
        keyExtractor={(work) => work.id}
        numColumns={columnCount}
        contentContainerStyle={styles.content}
        estimatedItemSize={300}
        ListHeaderComponent={
          <View style={styles.totals}>
            <Text variant="caption" color="textSecondary">
              {joinParts([
                t('works.workCount', { count: works.length }),
                t('works.finishedCount', { count: finishedPieceCount }),
              ])}
            </Text>
          </View>
        }
        renderItem={({ item }) => <ShelfItem work={item} width={coverWidth} />}
      />
    </View>
  );
}

function ShelfItem({ work, width }: { work: WorkSummary; width: number }): ReactNode {
  const { formatShelfTotals } = useCaptionFormat();
  const totals = formatShelfTotals(work);
  return (
    <Touchable
      aria-label={`${work.title}, ${totals}`}
      onPress={() => router.navigate(getWorkRoute(work.id))}
      style={[styles.item, { width }]}
    >
      <WorkCover genre={work.genre} title={work.title} width={width} />
      <Text variant="heading" scale={0.9} numberOfLines={2} style={styles.title}>
        {work.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {totals}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shelf: { flex: 1 },
  content: { paddingLeft: SCREEN_MARGIN - CELL_MARGIN, paddingRight: SCREEN_MARGIN - CELL_MARGIN },
  totals: { marginHorizontal: CELL_MARGIN },
  item: { marginHorizontal: CELL_MARGIN, paddingTop: 16, paddingBottom: 4 },
  title: { marginTop: 12 },
});
