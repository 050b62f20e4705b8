import { createStyleChecker } from '@/domain/style/create-style-checker';

import { getStyleRules } from './style-rules';

const { findFlags } = createStyleChecker(getStyleRules());

function listFlags(text: string) {
  return findFlags(text).map(({ category, start, end }) => [category, text.slice(start, end)]);
}

test.each(['에 의해', '에 의해서', '에 의하여', '에의해', '에 의한', '에 의해서도'])(
  'flags the agent marker %s',
  (form) => {
    expect(listFlags(`투표${form} 결정`)).toEqual([['translationese', form]]);
  },
);

test.each([
  '되어지다',
  '되어진다',
  '되어졌다',
  '되어집니다',
  '되어져요',
  '되어질',
  '되어지는',
  '되어짐',
  '되어지겠지',
  '돼졌어',
])('flags the double passive %s', (form) => {
  expect(listFlags(`그렇게 ${form}`)).toEqual([['translationese', form]]);
});

test.each(['도록 하겠다', '도록 하겠습니다', '도록 하겠어요', '도록하겠음', '도록 할게요'])(
  'flags the self-causative %s',
  (form) => {
    expect(listFlags(`곧 출발하${form}`)).toEqual([['bureaucratic', `출발하${form}`]]);
  },
);

test.each([
  '것 같다',
  '것 같아',
  '것 같아요',
  '것 같습니다',
  '것 같았다',
  '것 같은데',
  '것 같네요',
  '것 같지만',
  '것같다',
  '거 같아요',
])('flags the conjecture %s', (form) => {
  expect(listFlags(`이 길이 맞는 ${form}`)).toEqual([['hedge', form]]);
});
