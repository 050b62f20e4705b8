import { createLiteralIndex } from './create-literal-index';

function listOccurrences(literals: string[], text: string) {
  const literalIndex = createLiteralIndex<string>();
  literals.forEach((literal) => literalIndex.addLiteral(literal, literal));
  const occurrences: string[] = [];
  literalIndex.scanText(text, (literal, index) => occurrences.push(`${literal}@${index}`));
  return occurrences;
}

test('finds nested and overlapping literals', () => {
  expect(listOccurrences(['ab', 'abc', 'bc'], 'abc')).toEqual(['ab@0', 'abc@0', 'bc@1']);
});

test('finds a literal of one character at the end of the text', () => {
  expect(listOccurrences(['c'], 'abc')).toEqual(['c@2']);
});

test('ignores a literal that the end of the text cuts off', () => {
  expect(listOccurrences(['bcd'], 'abc')).toEqual([]);
});
