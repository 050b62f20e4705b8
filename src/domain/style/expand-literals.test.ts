import { expandLiterals } from './expand-literals';

test.each([
  ['다소', ['다소']],
  ['만약|만일', ['만약', '만일']],
  ['[을를] ?통', ['을 통', '을통', '를 통', '를통']],
  ['의(해|하(여|면))', ['의해', '의하여', '의하면']],
  ['나름(?:대로)?', ['나름대로', '나름']],
  ['(?<noun>범위|한도)내', ['범위내', '한도내']],
])('expands %s', (source, expectedLiterals) => {
  expect(expandLiterals(source)).toEqual(expectedLiterals);
});

test.each(['[가-힣]', '가+', '가{2}', '가.', '(?!가)나'])('rejects %s', (source) => {
  expect(() => expandLiterals(source)).toThrow(SyntaxError);
});
