import type { Span } from '@/domain/text/span';

import type { StyleCategory } from './style-category';

export interface StyleFlag extends Span {
  ruleId: string;
  category: StyleCategory;
}
