import fc from 'fast-check';

import { addTextHashes } from '@/domain/style/add-text-hashes';
import { createStyleChecker } from '@/domain/style/create-style-checker';
import { findReplacement } from '@/domain/style/find-replacement';
import { findSplitPoints } from '@/domain/style/find-split-points';
import { normalizeText } from '@/domain/text/normalize-text';

import { getStyleRules, parseRuleFiles } from './style-rules';

const PARAMETERS = { seed: 20270109, numRuns: 300 };

const rules = getStyleRules();
const rulesById = new Map(rules.map((rule) => [rule.id, rule]));
const examples = parseRuleFiles()
  .flatMap((ruleFile) => ruleFile.rules)
  .flatMap(({ matches, nonMatches }) => [...Object.keys(matches), ...nonMatches]);

const exampleArbitrary = fc.constantFrom(...examples);
const textArbitrary = fc
  .array(
    fc.oneof(
      exampleArbitrary,
      exampleArbitrary.map((example) => `${example.replace(/[다요]?[.?]/g, '고')} `),
      fc.constantFrom(' ', '\n', '“', '”', '"', ', ', '😀', '𠀀', '가'.repeat(70)),
    ),
    { maxLength: 16, size: 'max' },
  )
  .map((parts) => parts.join(''));

const noisyTextArbitrary = fc
  .array(fc.oneof(textArbitrary, fc.string({ unit: 'binary' })), { maxLength: 4 })
  .map((parts) => parts.join(''));

function isInsideSurrogatePair(text: string, index: number) {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff;
}

describe.each([false, true])('with skipDialogue %s', (skipDialogue) => {
  const { findFlags } = createStyleChecker(rules, { skipDialogue });

  /** Returns everything that the writer sees of the flags, with no index into `text`. */
  function describeFlags(text: string) {
    return addTextHashes(text, findFlags(text)).map((flag) => ({
      ruleId: flag.ruleId,
      textHash: flag.textHash,
      flaggedText: normalizeText(text.slice(flag.start, flag.end)),
      replacementText: findReplacement(text, flag, rulesById.get(flag.ruleId)!)?.text,
      clauses: findSplitPoints(text, flag).map((end) => normalizeText(text.slice(flag.start, end))),
    }));
  }

  test('returns non-empty spans inside the text', () => {
    const property = fc.property(noisyTextArbitrary, (text) =>
      findFlags(text).every(({ start, end }) => start >= 0 && start < end && end <= text.length),
    );

    fc.assert(property, PARAMETERS);
  });

  test('never splits a surrogate pair', () => {
    const property = fc.property(noisyTextArbitrary, (text) =>
      findFlags(text)
        .flatMap((flag) => [flag.start, flag.end, ...findSplitPoints(text, flag)])
        .every((index) => !isInsideSurrogatePair(text, index)),
    );

    fc.assert(property, PARAMETERS);
  });

  test('returns the same flags for a text and for its lines', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(text.split('\n').flatMap(describeFlags)).toEqual(describeFlags(text));
    });

    fc.assert(property, PARAMETERS);
  });

  test.each([
    ['NFD', (text: string) => text.normalize('NFD')],
    ['CRLF', (text: string) => text.replaceAll('\n', '\r\n')],
    ['no-break spaces', (text: string) => text.replaceAll(' ', '\u00A0')],
    ['zero-width spaces', (text: string) => [...text].join('\u200B')],
  ])('returns the same result with %s', (_name, convertText) => {
    const property = fc.property(textArbitrary, (text) => {
      expect(describeFlags(convertText(text))).toEqual(describeFlags(text));
    });

    fc.assert(property, PARAMETERS);
  });
});
