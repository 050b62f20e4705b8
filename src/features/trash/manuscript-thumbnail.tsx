import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/ui/theme-context';

const VIEW_BOX_WIDTH = 44;
const VIEW_BOX_HEIGHT = 60;
const ROW_YS = [8, 20, 32, 44];
/** Each row has four cells of 8 units. */
const GRID_PATH = ROW_YS.map((y) => `M6 ${y}h32v8H6zm8 0v8m8 -8v8m8 -8v8`).join('');

/** A decorative sheet of manuscript paper (원고지). */
export function ManuscriptThumbnail({ width }: { width: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Rect
          x={0.5}
          y={0.5}
          width={VIEW_BOX_WIDTH - 1}
          height={VIEW_BOX_HEIGHT - 1}
          rx={2}
          fill={colors.background}
          stroke={colors.border}
        />
        <Path d={GRID_PATH} fill="none" stroke={colors.gridLine} strokeWidth={0.75} />
      </Svg>
    </View>
  );
}
