import { listChangeRows, listTextRows } from './revision-rows';

const createContent = (title, text) => ({ title, slots: [{ slotKey: 'body', text }] });

test('collapses each run of unchanged paragraphs and omits an unchanged title', () => {
  const rows = listChangeRows(
    createContent('봄', '가\n나\n라'),
    createContent('봄', '가\n나\n다\n라'),
  );

  expect(rows).toMatchObject([
    { kind: 'heading', key: 'body' },
    { kind: 'collapsed', rows: [{ text: '가' }, { text: '나' }] },
    { kind: 'added', text: '다' },
    { kind: 'collapsed', rows: [{ text: '라' }] },
  ]);
});

test('shows that a restore removes the title', () => {
  expect(listChangeRows(createContent('봄', ''), createContent('', ''))).toMatchObject([
    { kind: 'heading', key: 'title' },
    { kind: 'removed', text: '봄' },
  ]);
});

test('keeps blank lines and indentation in the full text', () => {
  const [, ...lineRows] = listTextRows(createContent('', '밤\n\n  눈'));

  expect(lineRows.map((row) => row.text)).toEqual(['밤', '', '  눈']);
});
