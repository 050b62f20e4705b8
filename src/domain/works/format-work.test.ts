import { formatWork } from './format-work';
import type { WorkText } from './work-text';

const STORY: WorkText = {
  title: '밤의 정류장 #2',
  genre: 'story',
  chapters: [
    { pieceId: 'a', title: '<분실물>', body: '비가 왔다.\n\n- 가자.' },
    { pieceId: 'b', title: '막차', body: '버스가 떠났다.' },
  ],
};

const POEM: WorkText = {
  title: '첫눈',
  genre: 'poem',
  chapters: [{ pieceId: 'a', title: '첫눈', body: '밤새 골목이\n흰 종이를 폈다\n\n발자국 하나' }],
};

test('writes plain text as typed, with each chapter under its title', () => {
  expect(formatWork(STORY, 'txt')).toBe(
    '밤의 정류장 #2\n\n\n<분실물>\n\n비가 왔다.\n\n- 가자.\n\n\n막차\n\n버스가 떠났다.\n',
  );
});

test('writes Markdown with escaped headings and text', () => {
  expect(formatWork(STORY, 'md')).toBe(
    '# 밤의 정류장 \\#2\n\n## \\<분실물\\>\n\n비가 왔다.\n\n\\- 가자.\n\n## 막차\n\n버스가 떠났다.\n',
  );
});

test.each([
  ['txt', '첫눈\n\n\n밤새 골목이\n흰 종이를 폈다\n\n발자국 하나\n'],
  ['md', '# 첫눈\n\n밤새 골목이  \n흰 종이를 폈다\n\n발자국 하나\n'],
] as const)('writes a poem as %s with one title and its line breaks', (format, expectedContent) => {
  expect(formatWork(POEM, format)).toBe(expectedContent);
});

test('keeps the heading of a title piece in a work of several pieces', () => {
  expect(formatWork({ ...STORY, title: '막차' }, 'md')).toContain('## 막차');
});
