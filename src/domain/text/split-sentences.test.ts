import fc from 'fast-check';

import { isBlank, trimBlank } from './blank-text';
import { normalizeText } from './normalize-text';
import { splitSentences } from './split-sentences';

function getSentences(text: string) {
  return splitSentences(text).map(({ start, end }) => text.slice(start, end));
}

/** `markedText` has a `|` at each expected boundary. */
function expectBoundaries(markedText: string) {
  const expectedSentences = markedText.split('|').map((sentence) => sentence.trim());

  expect(getSentences(markedText.replaceAll('|', ''))).toEqual(expectedSentences);
}

describe('punctuation', () => {
  test.each([
    '비가 왔다. |우산이 없어요. |어쩌지? |뛰자!',
    '첫 줄\n|둘째 줄\n\n|셋째 줄',
    '겨울. |그리고 봄.',
    '문을 닫았다.|불도 껐다.',
    '기다렸는데... |오지 않았다.',
    '그는 일어섰다. |등을 돌렸다.',
    '일이 끝났다. |하고 싶은 말이 많다.',
    '그랬다. |…아니었나?',
    '강은 서해로 흐른다.[3] |길이는 백 리다.',
    '1. 쌀을 씻는다. |2. 물을 붓는다.',
  ])('splits %j', expectBoundaries);

  test.each([
    '안 돼!!!',
    '2027. 1. 9. 기준 3.5배다.',
    '주소는 https://example.com/a.html?q=1 입니다.',
    'Dr. Kim과 J. K. 롤링을 만났다.',
    '가. 신청 자격',
    '나는... 그저 서 있었다.',
    '3~4일 걸린다.',
    '정말일까? 하는 생각이 들었다.',
  ])('keeps %j whole', expectBoundaries);
});

describe('quotes and brackets', () => {
  test.each([
    '문이 열렸다. |“누구세요?” 하고 물었다.',
    '“왔구나. |어서 앉아라.” |어머니가 웃었다.',
    '"가자." |"어디로?"',
    '집을 샀다. |(빚도 생겼다.) |그래도 좋다.',
    '내일 떠난다. |(비가 그치면) 걸어서 간다.',
    '또 졌어요. (웃음) |다음엔 이겨야죠.',
    '그는 “아니 하고 돌아섰다. |비가 왔다.',
  ])('splits %j', expectBoundaries);

  test.each([
    '그는 "늦었다. 먼저 가라."라고 말했다.',
    '“춥다. 문 닫아라.” 하고 아버지가 말했다.',
    '그 책(절판됐다. 아쉽다)을 빌렸다.',
    '영화 <살았다! 우리는>을 봤다.',
  ])('keeps %j whole', expectBoundaries);
});

describe('endings without punctuation', () => {
  test.each([
    '오늘은 쉬었어요 |내일은 갑니다ㅎㅎ',
    '일찍 잤습니다 |한 달 만입니다',
    '눈이 온다 |길이 미끄럽다 |조심해야죠',
    '배송 빨랐음 |포장도 깔끔함 |또 살 예정임',
    '벌써 왔네 |밥은 먹었어 |같이 갈까',
    '여기 완전 맛집ㅋㅋㅋ |또 가야지',
    '잘 먹었습니다~ ^^ |고마워요 😊👍 |또 올게요 :) |안녕',
    '밥 묵었능교 |내는 묵었심더',
  ])('splits %j', expectBoundaries);

  test.each([
    '날마다 바다 냄새가 어제보다 짙다',
    '주요 일정은 필요 없다',
    '베란다 밖에서 사이다 한 잔',
    '배송비 포함 가격은 모임 날 정한다',
    '한곳에 오래 있다 보면 정이 든다.',
    '복도를 왔다 갔다 했다.',
    '눈을 감았다 떴다.',
    '이것은 시작이요 끝이다.',
    '그는 학자요 시인이다.',
    '더구나 숙제를 생각하다 잠들었다.',
    '늦을까 봐 뛰었다',
    '무엇일까 한참을 생각했다.',
    '약속이 있어 먼저 나왔다',
    '커피☕ 한 잔을 마셨다',
  ])('keeps %j whole', expectBoundaries);
});

test.each(['', ' \n\t', '\u200B\u3164'])('finds no sentence in %j', (text) => {
  expect(splitSentences(text)).toEqual([]);
});

test.each(['가', '.', '"', '(', '😀'])(
  'reads 100,000 repetitions of %s as one sentence',
  (unit) => {
    expect(splitSentences(unit.repeat(100_000))).toHaveLength(1);
  },
);

describe('properties', () => {
  const parameters = { seed: 20270109, numRuns: 1000 };
  const tokens = [
    '했다',
    '가요',
    '하고',
    '바다',
    '됨',
    'A',
    '3',
    'ㅋㅋ',
    ...'   \n..?!…~,"“”()😀𠀀',
  ];
  const cleanText = fc.string({ unit: fc.constantFrom(...tokens), size: 'medium' });
  const anyText = fc.oneof(
    fc.string({ unit: fc.constantFrom(...tokens, ...'\r\u00A0\u200B\u3164'), size: 'medium' }),
    fc.string({ unit: 'grapheme' }),
  );

  test('spans are ordered, non-empty and in range', () => {
    const property = fc.property(anyText, (text) =>
      splitSentences(text).every(
        ({ start, end }, index, spans) =>
          (spans[index - 1]?.end ?? 0) <= start && start < end && end <= text.length,
      ),
    );

    fc.assert(property, parameters);
  });

  test('sentences are trimmed', () => {
    const property = fc.property(anyText, (text) =>
      getSentences(text).every((sentence) => sentence === trimBlank(sentence)),
    );

    fc.assert(property, parameters);
  });

  test('spans never split a surrogate pair', () => {
    const property = fc.property(anyText, (text) =>
      getSentences(text).every((sentence) => !/\p{Surrogate}/u.test(sentence)),
    );

    fc.assert(property, parameters);
  });

  test('sentences cover all non-blank text', () => {
    const removeBlanks = (text: string) => [...text].filter((character) => !isBlank(character));
    const property = fc.property(anyText, (text) => {
      expect(removeBlanks(getSentences(text).join(''))).toEqual(removeBlanks(text));
    });

    fc.assert(property, parameters);
  });

  test.each([
    ['NFD', (text: string) => text.normalize('NFD')],
    ['CRLF', (text: string) => text.replaceAll('\n', '\r\n')],
    ['a no-break space', (text: string) => text.replaceAll(' ', '\u00A0')],
    ['a zero-width space', (text: string) => [...text].join('\u200B')],
  ])('%s changes no sentence', (_name, encodeText) => {
    const property = fc.property(cleanText, (text) => {
      expect(getSentences(encodeText(text)).map(normalizeText)).toEqual(getSentences(text));
    });

    fc.assert(property, parameters);
  });
});
