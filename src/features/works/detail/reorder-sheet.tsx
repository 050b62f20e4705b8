import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ContentsEntry } from '@/storage/work-repository';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE, RADII } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

import { listPieceMoves } from './list-piece-moves';

const MOVE_ICONS = { top: ArrowUpToLine, up: ArrowUp, down: ArrowDown, bottom: ArrowDownToLine };

interface ReorderSheetProps {
  pieces: readonly ContentsEntry[];
  /** The index of the piece to move. */
  index: number;
  onMove: (toIndex: number) => void;
  onClose: () => void;
}

/** Moves a piece without a drag. It stays open, and shows the piece between the adjacent ones. */
export function ReorderSheet({ pieces, index, onMove, onClose }: ReorderSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  const buttons = listPieceMoves(index, pieces.length).map(({ name, toIndex }) => (
    <Touchable
      key={name}
      aria-label={t(`works.reorder.action.${name}`)}
      disabled={toIndex === index}
      onPress={() => onMove(toIndex)}
      style={styles.button}
    >
      <Icon icon={MOVE_ICONS[name]} />
      <Text variant="captionStrong" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t(`works.reorder.label.${name}`)}
      </Text>
    </Touchable>
  ));

  return (
    <Sheet
      title={t('works.reorder.title')}
      onClose={onClose}
      footer={<View style={styles.buttons}>{buttons}</View>}
    >
      <Card variant="inset" style={styles.pieces}>
        <PieceLine pieces={pieces} index={index - 1} />
        <PieceLine pieces={pieces} index={index} isMoving />
        <PieceLine pieces={pieces} index={index + 1} />
      </Card>
    </Sheet>
  );
}

interface PieceLineProps extends Pick<ReorderSheetProps, 'pieces' | 'index'> {
  isMoving?: boolean;
}

/** An `index` outside `pieces` gives a blank line, so that the sheet keeps its height. */
function PieceLine({ pieces, index, isMoving = false }: PieceLineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const piece = pieces[index];
  const variant = isMoving ? 'heading' : 'excerpt';
  const color = isMoving ? 'accent' : 'textSecondary';
  return (
    <View accessible={piece !== undefined} style={styles.line}>
      <Text variant={variant} color={color} style={styles.number}>
        {piece ? index + 1 : '\u00A0'}
      </Text>
      <Text variant={variant} color={color} numberOfLines={1} style={styles.title}>
        {piece && (piece.displayTitle || t('common.untitled'))}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pieces: { gap: 6 },
  line: { flexDirection: 'row', gap: 4 },
  number: { minWidth: 24 },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', gap: 8 },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingVertical: 12,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
