import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { COVER_COLORS, SHADOWS } from './theme';

/** The width of a cover in the units of its view box. */
export const COVER_UNIT_WIDTH = 165;

const COVER_UNIT_HEIGHT = 224;
const STITCH_X = 145;
const STITCH_YS = [22, 67, 112, 157, 202];
const THREAD_PATH = [
  `M${STITCH_X} 0V${COVER_UNIT_HEIGHT}`,
  ...STITCH_YS.map((y) => `M${STITCH_X} ${y}H${COVER_UNIT_WIDTH}`),
].join('');

interface BookCoverProps {
  genre: Exclude<keyof typeof COVER_COLORS, 'label'>;
  width: number;
  /** The title label. Without it, the cover is a flat thumbnail with a blank label. */
  children?: ReactNode;
}

/** A decorative cover in the traditional Korean five-hole binding, with the spine on the right. */
export function BookCover({ genre, width, children }: BookCoverProps): ReactNode {
  const scale = width / COVER_UNIT_WIDTH;
  const height = COVER_UNIT_HEIGHT * scale;
  const cornerRadius = 8 * scale;
  const isThumbnail = children === undefined;
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        !isThumbnail && styles.raised,
        { width, height, backgroundColor: COVER_COLORS[genre] },
        { borderTopLeftRadius: cornerRadius, borderBottomLeftRadius: cornerRadius },
      ]}
    >
      <Svg width={width} height={height} viewBox={`0 0 ${COVER_UNIT_WIDTH} ${COVER_UNIT_HEIGHT}`}>
        <Path
          d={THREAD_PATH}
          stroke={COVER_COLORS.label}
          strokeOpacity={0.6}
          strokeWidth={isThumbnail ? 3 : 1.2}
        />
        {STITCH_YS.map((y) => (
          <Circle key={y} cx={STITCH_X} cy={y} r={2.4} fill={COVER_COLORS.label} />
        ))}
        {isThumbnail && <Rect x={16} y={16} width={36} height={112} fill={COVER_COLORS.label} />}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { borderTopRightRadius: 2, borderBottomRightRadius: 2 },
  raised: { boxShadow: SHADOWS.raised },
});
