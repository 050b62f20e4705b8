import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Piece } from '@/domain/drafts/piece';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { CoverWithText } from '../cover/cover-with-text';
import { useCaptionFormat } from '../use-caption-format';

/** A piece beside the cover of the work that it is about to join. */
export function PiecePreview({ piece, workTitle }: { piece: Piece; workTitle: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTextLength } = useCaptionFormat();
  return (
    <Card>
      <CoverWithText genre={piece.genre} title={workTitle} width={88}>
        <Text variant="captionStrong" color="accent">
          {t(`common.genre.${piece.genre}`)}
        </Text>
        <Text variant="heading" numberOfLines={2}>
          {piece.displayTitle || t('common.untitled')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatTextLength(piece.characterCount)}
        </Text>
      </CoverWithText>
    </Card>
  );
}
