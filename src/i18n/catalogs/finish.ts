import { defineCatalog } from '../define-catalog';

export const finishCatalog = defineCatalog({
  en: {
    title: 'Finish',
    question: 'Which work is it for?',
    confirm: 'Finish and add to Works',
  },
  ko: { title: '완성', question: '어느 작품에 담을까요?', confirm: '완성하고 서재에 꽂기' },
});
