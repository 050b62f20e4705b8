import { quoteSpan, segmentParagraph, splitReaderParagraphs } from './reader-paragraphs';

const BODY = '가나다\n라마바\n\n사아자';

test('splits a body into lines, with stanza ends and slot starts', () => {
  const slotStarts = [
    { slotKey: 'image', start: 0 },
    { slotKey: 'turn', start: 4 },
  ];

  expect(splitReaderParagraphs({ body: BODY, slotStarts })).toEqual([
    { start: 0, end: 3, isBeforeBlankLine: false, slotKey: 'image' },
    { start: 4, end: 7, isBeforeBlankLine: true, slotKey: 'turn' },
    { start: 9, end: 12, isBeforeBlankLine: false, slotKey: undefined },
  ]);
});

test('continues an annotation that starts on an earlier line', () => {
  const annotation = { start: 1, end: 6, technique: 'rhythm', note: '해설' };

  const runs = segmentParagraph(
    { body: BODY, annotations: [annotation], glosses: [] },
    { start: 4, end: 7 },
  );

  expect(runs).toEqual([
    { text: '라마', mark: annotation },
    { text: '바', mark: undefined },
  ]);
});

test('keeps an annotation in one run where a gloss overlaps it', () => {
  const annotation = { start: 9, end: 11, technique: 'rhythm', note: '해설' };
  const gloss = { start: 10, end: 12, meaning: '뜻' };

  const runs = segmentParagraph(
    { body: BODY, annotations: [annotation], glosses: [gloss] },
    { start: 9, end: 12 },
  );

  expect(runs).toEqual([
    { text: '사아', mark: annotation },
    { text: '자', mark: gloss },
  ]);
});

test('quotes a span of several lines on one line', () => {
  expect(quoteSpan(BODY, { start: 2, end: 10 })).toBe('다 / 라마바 / 사');
});
