import { countCharacters } from '@/domain/text/count-characters';
import type { Span } from '@/domain/text/span';

import type { LabelledCase, ProseText, StylePair } from './load-evaluation-data';

type FindFlags = (text: string) => Span[];

export interface Share {
  count: number;
  total: number;
}

function computeShare<Row>(rows: readonly Row[], isCounted: (row: Row) => boolean): Share {
  return { count: rows.filter(isCounted).length, total: rows.length };
}

export function scoreStylePairs(
  pairs: readonly StylePair[],
  findFlags: FindFlags,
): { flaggedBefore: Share; fewerFlagsAfter: Share } {
  return {
    flaggedBefore: computeShare(pairs, ({ before }) => findFlags(before).length > 0),
    fewerFlagsAfter: computeShare(
      pairs,
      ({ before, after }) => findFlags(after).length < findFlags(before).length,
    ),
  };
}

/** A positive case counts only if a flag overlaps its `span`; a negative case counts on any flag. */
export function scoreLabelledCases(
  labelledCases: readonly LabelledCase[],
  findFlags: FindFlags,
): { flaggedPositives: Share; flaggedNegatives: Share } {
  const positiveCases = labelledCases.filter((labelledCase) => labelledCase.category !== null);
  const negativeCases = labelledCases.filter((labelledCase) => labelledCase.category === null);
  return {
    flaggedPositives: computeShare(positiveCases, ({ text, span }) => {
      const spanStart = text.indexOf(span);
      if (spanStart === -1) throw new RangeError(`span "${span}" is not in text "${text}"`);
      const spanEnd = spanStart + span.length;
      return findFlags(text).some(({ start, end }) => start < spanEnd && end > spanStart);
    }),
    flaggedNegatives: computeShare(negativeCases, ({ text }) => findFlags(text).length > 0),
  };
}

/** Returns the flags per 1,000 characters of each register. */
export function computeFlagRates(
  proseTexts: readonly ProseText[],
  findFlags: FindFlags,
): Map<string, number> {
  const registers = new Set(proseTexts.map(({ register }) => register));
  return new Map(
    [...registers].map((register) => {
      const text = proseTexts
        .filter((proseText) => proseText.register === register)
        .map((proseText) => proseText.text)
        .join('\n');
      return [register, (1000 * findFlags(text).length) / countCharacters(text)];
    }),
  );
}
