import { conjugateVerb } from './conjugate-verb';

const STEMS = ['받', '적', '보내', '알리', '열', '따르', '시작하'];

test.each([
  ['한다', '받는다 적는다 보낸다 알린다 연다 따른다 시작한다'],
  ['합니다', '받습니다 적습니다 보냅니다 알립니다 엽니다 따릅니다 시작합니다'],
  ['해요', '받아요 적어요 보내요 알려요 열어요 따라요 시작해요'],
  ['했다', '받았다 적었다 보냈다 알렸다 열었다 따랐다 시작했다'],
  ['하였으나', '받았으나 적었으나 보냈으나 알렸으나 열었으나 따랐으나 시작했으나'],
  ['하여야', '받아야 적어야 보내야 알려야 열어야 따라야 시작해야'],
  ['하겠다', '받겠다 적겠다 보내겠다 알리겠다 열겠다 따르겠다 시작하겠다'],
  ['하세요', '받으세요 적으세요 보내세요 알리세요 여세요 따르세요 시작하세요'],
  ['합시다', '받읍시다 적읍시다 보냅시다 알립시다 엽시다 따릅시다 시작합시다'],
  ['하면', '받으면 적으면 보내면 알리면 열면 따르면 시작하면'],
  ['하니까', '받으니까 적으니까 보내니까 알리니까 여니까 따르니까 시작하니까'],
  ['하나', '받으나 적으나 보내나 알리나 여나 따르나 시작하나'],
  ['하나요', '받나요 적나요 보내나요 알리나요 여나요 따르나요 시작하나요'],
  ['하는', '받는 적는 보내는 알리는 여는 따르는 시작하는'],
  ['한', '받은 적은 보낸 알린 연 따른 시작한'],
  ['할', '받을 적을 보낼 알릴 열 따를 시작할'],
  ['함', '받음 적음 보냄 알림 엶 따름 시작함'],
])('conjugates each stem class like %s', (modelForm, expectedForms) => {
  expect(STEMS.map((stem) => conjugateVerb(stem, modelForm)).join(' ')).toBe(expectedForms);
});

test.each([
  ['보', '했다', '봤다'],
  ['주', '했다', '줬다'],
  ['두', '했다', '두었다'],
  ['걷', '했다', '걷었다'],
  ['쉬', '해요', '쉬어요'],
  ['이르', '했다', '이르렀다'],
  ['다르', '해요', '달라요'],
  ['쉽', '한', '쉬운'],
  ['쉽', '했다', '쉬웠다'],
  ['쉽', '합니다', '쉽습니다'],
  ['되', '져요', '돼요'],
])('conjugates the contracting or irregular stem %s like %s', (stem, modelForm, expectedForm) => {
  expect(conjugateVerb(stem, modelForm)).toBe(expectedForm);
});

test.each(['되었다', '됐다', '졌다', '켰다', '웠다'])('reads %s as a past form', (modelForm) => {
  expect(conjugateVerb('열리', modelForm)).toBe('열렸다');
});

test('rejects a stem that does not end in Hangul', () => {
  expect(() => conjugateVerb('run', '한다')).toThrow('"run"');
});
