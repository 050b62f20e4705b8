import { defineCatalog } from '../define-catalog';

export const writeCatalog = defineCatalog({
  en: {
    newDraft: 'New',
    importDraft: 'Import an unfinished draft',
    draftCount: 'Drafts ({{draftCount, number}})',
    slotProgress: '{{filledCount}} of {{slotCount}} slots filled',
    draftMenu: 'Options for {{title}}',
    deleteDraft: 'Delete draft',
    empty: {
      gridText: 'Begin',
      title: 'No drafts yet',
      description: 'Follow a skeleton, one slot at a time,\nand you’ll have a finished piece.',
    },
    genrePicker: {
      title: 'What will you write?',
      freeDescription: 'Whatever comes to mind',
    },
    prompt: {
      title: 'Today’s prompt',
      streak_one: '{{count}} day',
      streak_other: '{{count}} days',
    },
  },
  ko: {
    newDraft: '새 글',
    importDraft: '쓰다 만 글 가져오기',
    draftCount: '쓰고 있는 글 {{draftCount, number}}',
    slotProgress: '{{slotCount}}칸 가운데 {{filledCount}}칸 채움',
    draftMenu: '{{title}} 메뉴',
    deleteDraft: '글 삭제하기',
    empty: {
      gridText: '첫 문장',
      title: '아직 쓰고 있는 글이 없어요',
      description: '뼈대를 따라 한 칸씩 채우면\n글 한 편이 완성돼요.',
    },
    genrePicker: { title: '어떤 글을 쓸까요?', freeDescription: '틀 없이 떠오르는 대로' },
    prompt: { title: '오늘의 글감', streak_other: '{{count}}일째' },
  },
});
