import { splitBookBlocks, splitChapterLines } from './split-book-blocks';

const CHAPTER = { pieceId: 'a', title: '첫눈', body: '하나' };

test('drops blank lines and marks the line after them', () => {
  expect(splitChapterLines({ ...CHAPTER, body: '하나\n  둘\n\n\u3164\n셋' })).toMatchObject([
    { text: '하나', followsBlankLine: false },
    { text: '  둘', followsBlankLine: false },
    { text: '셋', followsBlankLine: true },
  ]);
});

test('puts a numbered heading before each chapter', () => {
  const chapters = [CHAPTER, { pieceId: 'b', title: '막차', body: '둘' }];

  expect(splitBookBlocks({ title: '겨울', genre: 'story', chapters })).toMatchObject([
    { chapterNumber: 1, title: '첫눈' },
    { text: '하나' },
    { chapterNumber: 2, title: '막차' },
    { text: '둘' },
  ]);
});

test('omits a heading that would repeat the title of the work', () => {
  expect(splitBookBlocks({ title: '첫눈', genre: 'poem', chapters: [CHAPTER] })).toMatchObject([
    { text: '하나' },
  ]);
});
