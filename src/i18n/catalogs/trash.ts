import { defineCatalog } from '../define-catalog';

export const trashCatalog = defineCatalog({
  en: {
    title: 'Trash',
    retention: 'Deleted pieces and works stay here for 30 days.',
    work: 'Work',
    remainingDays_one: '{{count}} day left',
    remainingDays_other: '{{count}} days left',
    restore: 'Restore',
    restoreItem: 'Restore {{title}}',
    restored: 'Restored: {{title}}',
    deleteNow: 'Delete now',
    deleteItem: 'Delete now: {{title}}',
    emptyTrash: 'Empty',
    confirm: {
      title_one: 'Delete this for good?',
      title_other: 'Delete {{count}} items for good?',
      message: 'The text and its revision history cannot be brought back.',
    },
    empty: { gridText: 'Clean', title: 'Trash is empty' },
  },
  ko: {
    title: '휴지통',
    retention: '지운 글과 작품은 30일 동안 여기에 남아요.',
    work: '작품',
    remainingDays_other: '{{count}}일 남음',
    restore: '되살리기',
    restoreItem: '{{title}} 되살리기',
    restored: '되살렸어요: {{title}}',
    deleteNow: '지금 삭제',
    deleteItem: '{{title}} 지금 삭제',
    emptyTrash: '비우기',
    confirm: {
      title_other: '{{count}}개를 아주 지울까요?',
      message: '지난 원고까지 함께 지워요. 되살릴 수 없어요.',
    },
    empty: { gridText: '깨끗해요', title: '휴지통이 비었어요' },
  },
});
