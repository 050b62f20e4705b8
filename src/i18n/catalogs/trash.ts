import { defineCatalog } from '../define-catalog';

export const trashCatalog = defineCatalog({
  en: {
    title: 'Trash',
    retention: 'Deleted pieces and works stay here for\u00A030\u00A0days.',
    work: 'Work',
    piecesKept: 'Its pieces were kept as drafts',
    remainingDays_one: '{{count}} day left',
    remainingDays_other: '{{count}} days left',
    restore: 'Restore',
    restoreItem: 'Restore {{title}}',
    restoredToWorks: 'Restored to Works',
    restoredToDrafts: 'Restored to your drafts',
    deleteItem: 'Delete now: {{title}}',
    emptyTrash: 'Delete all',
    confirm: {
      itemTitle: 'Delete this for good?',
      allTitle: 'Empty the Trash?',
      message_one:
        'This erases {{count, number}} piece ({{length}}) and its revision history. It cannot be undone.',
      message_other:
        'This erases {{count, number}} pieces ({{length}}) and their revision history. It cannot be undone.',
      workOnlyMessage: 'The pieces stay in your drafts.',
    },
    empty: { gridText: 'Clean', title: 'Trash is empty' },
  },
  ko: {
    title: '휴지통',
    retention: '지운 글과 작품은 30일 동안 여기에 남아요.',
    work: '작품',
    piecesKept: '글은 따로 남겨 두었어요',
    remainingDays_other: '{{count}}일 남음',
    restore: '되살리기',
    restoreItem: '{{title}} 되살리기',
    restoredToWorks: '서재에 돌려놓았어요',
    restoredToDrafts: '쓰고 있는 글에 돌려놓았어요',
    deleteItem: '{{title}} 지금 삭제',
    emptyTrash: '비우기',
    confirm: {
      itemTitle: '완전히 삭제할까요?',
      allTitle: '휴지통을 비울까요?',
      message_other:
        '글 {{count, number}}편({{length}})을 지난 원고까지 모두 지워요. 되살릴 수 없어요.',
      workOnlyMessage: '따로 남겨 둔 글은 지우지 않아요.',
    },
    empty: { gridText: '깨끗해요', title: '휴지통이 비었어요' },
  },
});
