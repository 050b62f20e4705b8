import { computeShelfLayout } from './compute-shelf-layout';

test.each([
  [320, 2, 130],
  [390, 2, 165],
  [520, 3, 146],
  [640, 4, 135],
])(
  'fills a shelf of width %d with %d covers of width %d',
  (shelfWidth, columnCount, coverWidth) => {
    expect(computeShelfLayout(shelfWidth)).toEqual({ columnCount, coverWidth });
  },
);
