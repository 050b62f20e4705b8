import type { SlotKey } from '@/domain/skeleton';

import {
  createAnnotation,
  createAnnotationFile,
  createHashedSpan,
  POEM_BODY,
} from '../../test/support/corpus-fixture';
import type { AnnotationFile } from './annotation-file';
import { findSpanProblems } from './find-span-problems';

function createSlotStart(slotKey: SlotKey, line: string) {
  const { start, hash } = createHashedSpan(line);
  return { slotKey, start, hash };
}

const image = createSlotStart('image', '아침이 온다');
const turn = createSlotStart('turn', '저녁이 온다');
const closingLine = createSlotStart('closing-line', '불을 켠다');
const driftedSpan = { ...createHashedSpan('아침'), end: 3 };

test('accepts slot starts and an annotation over two lines of a stanza', () => {
  const file = createAnnotationFile({
    annotations: [createAnnotation('온다\n창이')],
    slotStarts: [image, turn, closingLine],
  });

  expect(findSpanProblems(file, POEM_BODY, 'poem')).toEqual([]);
});

test('reports an annotation over two lines of prose', () => {
  const file = createAnnotationFile({ annotations: [createAnnotation('온다\n창이')] });

  expect(findSpanProblems(file, POEM_BODY, 'essay')).toEqual([
    'annotations 4-9 is not inside one paragraph or stanza',
  ]);
});

test.each<[string, Partial<AnnotationFile>]>([
  ['glosses 0-3 drifted', { glosses: [{ ...driftedSpan, meaning: '뜻' }] }],
  ['openingSentence 0-3 drifted', { openingSentence: driftedSpan }],
  ['slotStarts 7-13 drifted', { slotStarts: [image, { ...turn, start: 7 }, closingLine] }],
  ['is empty', { annotations: [createAnnotation('')] }],
  [
    'starts before the previous span ends',
    { annotations: ['아침이', '이 온다'].map(createAnnotation) },
  ],
  ['is not inside one paragraph or stanza', { annotations: [createAnnotation('밝는다\n\n저녁')] }],
  ['must be [image, turn, closing-line]', { slotStarts: [image, closingLine] }],
  [
    'must begin at offset 0',
    { slotStarts: [createSlotStart('image', '창이 밝는다'), turn, closingLine] },
  ],
  [
    'is not the start of a line',
    { slotStarts: [image, createSlotStart('turn', '밝는다'), closingLine] },
  ],
])('reports "%s"', (expectedProblem, overrides) => {
  expect(findSpanProblems(createAnnotationFile(overrides), POEM_BODY, 'poem')).toEqual([
    expect.stringContaining(expectedProblem),
  ]);
});
