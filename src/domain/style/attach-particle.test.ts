import { attachParticle } from './attach-particle';

const FORM_PAIRS = [
  ['은', '는'],
  ['이', '가'],
  ['을', '를'],
  ['과는', '와는'],
  ['으로부터', '로부터'],
  ['이나', '나'],
  ['이라고', '라고'],
  ['이다', '다'],
  ['이에요', '예요'],
  ['이었습니다', '였습니다'],
  ['이어서', '여서'],
  ['이지만', '지만'],
];

test.each(FORM_PAIRS)('changes %s to %s after a vowel', (consonantForm, vowelForm) => {
  expect(attachParticle('올해', consonantForm)).toBe(`올해${vowelForm}`);
});

test.each(FORM_PAIRS)('restores %s from %s after a consonant', (consonantForm, vowelForm) => {
  expect(attachParticle('거짓', vowelForm)).toBe(`거짓${consonantForm}`);
});

test('uses 로 after ㄹ', () => {
  expect(attachParticle('오늘', '으로')).toBe('오늘로');
});

test.each(['', '의', '에는', '들은', '까지', '입니다', '인데'])(
  'keeps %j unchanged',
  (particle) => {
    expect(attachParticle('올해', particle)).toBe(`올해${particle}`);
  },
);
