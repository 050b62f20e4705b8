import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Genre } from '@/domain/genre';
import { COVER_COLORS, SHADOWS } from '@/ui/theme';

import { CoverLabel } from './cover-label';

const VIEW_BOX_WIDTH = 165;
const VIEW_BOX_HEIGHT = 224;
const STITCH_X = 145;
const STITCH_YS = [22, 67, 112, 157, 202];
const THREAD_PATH = [
  `M${STITCH_X} 0V${VIEW_BOX_HEIGHT}`,
  ...STITCH_YS.map((y) => `M${STITCH_X} ${y}H${VIEW_BOX_WIDTH}`),
].join('');

interface BookCoverProps {
  genre: Genre;
  /** Omit it for a thumbnail, whose label is too small for text. */
  title?: string;
  width: number;
}

/** A decorative cover in the traditional Korean five-hole binding, with the spine on the right. */
export function BookCover({ genre, title, width }: BookCoverProps): ReactNode {
  const scale = width / VIEW_BOX_WIDTH;
  const height = VIEW_BOX_HEIGHT * scale;
  const cornerRadius = 8 * scale;
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        title !== undefined && styles.raised,
        { width, height, backgroundColor: COVER_COLORS[genre] },
        { borderTopLeftRadius: cornerRadius, borderBottomLeftRadius: cornerRadius },
      ]}
    >
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Path d={THREAD_PATH} stroke={COVER_COLORS.label} strokeOpacity={0.6} strokeWidth={1.2} />
        {STITCH_YS.map((y) => (
          <Circle key={y} cx={STITCH_X} cy={y} r={2.4} fill={COVER_COLORS.label} />
        ))}
      </Svg>
      <CoverLabel title={title ?? ''} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { borderTopRightRadius: 2, borderBottomRightRadius: 2 },
  raised: { boxShadow: SHADOWS.raised },
});
