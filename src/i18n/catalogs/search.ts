import { defineCatalog } from '../define-catalog';

export const searchCatalog = defineCatalog({
  en: {
    label: 'Search your writing',
    workCount_one: '{{count, number}} work',
    workCount_other: '{{count, number}} works',
    pieceCount_one: '{{count, number}} piece',
    pieceCount_other: '{{count, number}} pieces',
    openFailed: 'The piece could not be opened',
    noQuery: {
      gridText: 'Find',
      title: 'Where did I write that?',
      description: 'Search the titles and text of your drafts and works. One syllable is enough.',
    },
    noMatch: {
      gridText: 'None',
      title: 'No matches',
      description: 'Try a shorter word, or check the spacing. Trash is not searched.',
    },
  },
  ko: {
    label: '내 글에서 찾기',
    workCount_other: '작품 {{count, number}}',
    pieceCount_other: '글 {{count, number}}편',
    openFailed: '글을 열지 못했어요',
    noQuery: {
      gridText: '그 문장',
      title: '어디에 썼더라?',
      description: '쓰고 있는 글과 서재에서 찾아요.\n한 글자만 넣어도 돼요.',
    },
    noMatch: {
      gridText: '빈손',
      title: '찾는 말이 없어요',
      description: '더 짧게 적거나 띄어쓰기를 바꿔 보세요.\n휴지통에 있는 글은 찾지 않아요.',
    },
  },
});
