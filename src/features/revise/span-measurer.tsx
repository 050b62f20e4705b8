import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Span } from '@/domain/text/span';
import { Text } from '@/ui/text';

/** Distances from the top of a paragraph. */
export interface SpanLayout {
  firstLineBottom: number;
  lastLineBottom: number;
}

interface SpanMeasurerProps {
  text: string;
  span: Span;
  onMeasure: (layout: SpanLayout) => void;
}

/**
 * Measures where `span` lies in manuscript `text`. A nested `Text` reports no layout, so this lays
 * out invisible prefixes of `text`. Give it a new `key` for each span.
 */
export function SpanMeasurer({ text, span, onMeasure }: SpanMeasurerProps): ReactNode {
  const [firstLineBottom, setFirstLineBottom] = useState<number | null>(null);
  const [lastLineBottom, setLastLineBottom] = useState<number | null>(null);
  const reportLayout = useEffectEvent(onMeasure);

  useEffect(() => {
    if (firstLineBottom === null || lastLineBottom === null) return;
    reportLayout({ firstLineBottom, lastLineBottom });
  }, [firstLineBottom, lastLineBottom]);

  return (
    <View aria-hidden style={styles.layer}>
      <Text
        variant="manuscript"
        onLayout={(event) => setFirstLineBottom(event.nativeEvent.layout.height)}
        style={styles.prefix}
      >
        {text.slice(0, span.start + 1)}
      </Text>
      <Text
        variant="manuscript"
        onLayout={(event) => setLastLineBottom(event.nativeEvent.layout.height)}
        style={styles.prefix}
      >
        {text.slice(0, span.end + 1)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, opacity: 0, pointerEvents: 'none' },
  prefix: { position: 'absolute', top: 0, left: 0, right: 0 },
});
