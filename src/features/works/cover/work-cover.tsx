import type { ReactNode } from 'react';

import type { Genre } from '@/domain/genre';
import { BookCover, COVER_UNIT_WIDTH } from '@/ui/book-cover';

import { CoverLabel } from './cover-label';

interface WorkCoverProps {
  genre: Genre;
  title: string;
  width: number;
}

export function WorkCover({ genre, title, width }: WorkCoverProps): ReactNode {
  return (
    <BookCover genre={genre} width={width}>
      <CoverLabel title={title} scale={width / COVER_UNIT_WIDTH} />
    </BookCover>
  );
}
