import fc from 'fast-check';

import { GENRES } from '../genre';
import { parseDraftText } from './parse-draft-text';
import { joinSlotTexts } from './piece-text';
import {
  arrangeSlots,
  countMovedLines,
  getCompleteSlotStarts,
  getDefaultSlotStarts,
  moveLineToSlot,
  splitDraftLines,
} from './slot-boundaries';

/** Each of `moves` is a line index and a slot index, both taken modulo their range. */
function arrangeText(text, genre, moves = []) {
  const lines = splitDraftLines(parseDraftText(text));
  const slotStarts = moves.reduce(
    (starts, [lineIndex, slotIndex]) =>
      moveLineToSlot(starts, lineIndex % lines.length, slotIndex % starts.length),
    getDefaultSlotStarts(lines, genre),
  );
  return arrangeSlots(lines, genre, slotStarts);
}

const getTexts = (slots) => slots.map((slot) => slot.text);

test.each([
  ['free writing into its one slot', 'free', 'a\nb\n\nc', ['a\nb\n\nc']],
  ['a short draft over the first slots', 'essay', 'a\n\nb', ['a', 'b', '', '', '']],
  [
    'a longer draft over all but the last slot',
    'story',
    'a\n\nb\n\nc\n\nd\n\ne',
    ['a', 'b', 'c', 'd\n\ne', ''],
  ],
  ['prose with few blank lines by line', 'essay', 'a\n\nb\nc\nd', ['a', 'b', 'c', 'd', '']],
  ['wrapped prose by paragraph', 'essay', 'a\nb\nc\n\nd\n\ne\n\nf', ['a\nb\nc', 'd', 'e', 'f', '']],
  ['a poem by stanza', 'poem', 'a\nb\nc\n\nd', ['a\nb\nc', 'd', '']],
  ['a single stanza into one slot', 'poem', 'a\nb\nc', ['a\nb\nc', '', '']],
])('distributes %s', (_, genre, text, expectedTexts) => {
  expect(getTexts(arrangeText(text, genre))).toEqual(expectedTexts);
});

test.each([
  ['a\nb\nc\nd\ne\nf', [0, 1, 2, 3, 4]],
  ['a\nb\nc\nd', null],
])('gives the complete story %j the slot starts %j', (text, expectedStarts) => {
  const lines = splitDraftLines(parseDraftText(text));

  expect(getCompleteSlotStarts(lines, 'story')).toEqual(expectedStarts);
});

test.each([
  ['a later slot, with the lines after it', [1, 4], ['a', '', '', '', 'b\nc\nd']],
  ['an earlier slot, with the lines before it', [2, 0], ['a\nb\nc', '', '', 'd', '']],
  ['its own slot, with no change', [1, 1], ['a', 'b', 'c', 'd', '']],
])('moves a line to %s', (_, move, expectedTexts) => {
  expect(getTexts(arrangeText('a\nb\nc\nd', 'essay', [move]))).toEqual(expectedTexts);
});

test('counts the lines that each slot would gain', () => {
  const slots = arrangeText('a\nb\nc\nd', 'essay');

  expect(slots.map((slot) => countMovedLines(slot, 1))).toEqual([1, 0, 1, 2, 3]);
});

const wordArbitrary = fc.string({
  unit: fc.constantFrom(...'봄비강ㅋa1.“-*%😀'),
  minLength: 1,
  maxLength: 4,
});

test('keeps every word in order for any separators, genre and moves', () => {
  const separator = fc.constantFrom(
    ' ',
    '\t',
    '\u00A0',
    '\n',
    '\r',
    '\r\n',
    '\n\n',
    '\n \n\n',
    '\u2028',
  );
  fc.assert(
    fc.property(
      fc.array(fc.tuple(wordArbitrary, separator), { minLength: 1, maxLength: 60, size: 'max' }),
      fc.constantFrom('NFC', 'NFD'),
      fc.constantFrom(...GENRES),
      fc.array(fc.tuple(fc.nat(), fc.nat())),
      (tokens, form, genre, moves) => {
        const slots = arrangeText(tokens.flat().join('').normalize(form), genre, moves);

        expect(getTexts(slots).join(' ').match(/\S+/g)).toEqual(tokens.map(([word]) => word));
      },
    ),
    { seed: 7, numRuns: 1000 },
  );
});

test('keeps the lines and stanzas of any poem', () => {
  const stanza = fc.array(wordArbitrary, { minLength: 1 }).map((lines) => lines.join('\n'));
  fc.assert(
    fc.property(fc.array(stanza, { minLength: 1 }), (stanzas) => {
      const poem = stanzas.join('\n\n');

      expect(joinSlotTexts(arrangeText(poem, 'poem'))).toBe(poem);
    }),
    { seed: 7, numRuns: 300 },
  );
});
