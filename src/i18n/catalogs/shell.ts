import { defineCatalog } from '../define-catalog';

export const shellCatalog = defineCatalog({
  en: {
    tabs: { write: 'Write', works: 'Works', read: 'Read', drill: 'Drill', growth: 'Growth' },
    unsavedPiece: {
      message:
        'A piece has changes that are not saved. Free some storage or copy it before you quit the app.',
      open: 'Open',
    },
    openFailed: {
      title: 'Your writing could not be opened',
      description:
        'Nothing was erased. Free some storage and try again. Do not uninstall the app, since that deletes your writing.',
    },
    newerSchema: {
      title: 'Please update the app',
      description:
        'Your writing was saved in a newer version. It is all still here and will open once you update.',
    },
    renderFailed: {
      title: 'This screen stopped working',
      description: 'Your saved writing is safe.\nCarry on from the home screen.',
      action: 'Go to home screen',
    },
  },
  ko: {
    tabs: { write: '쓰기', works: '서재', read: '읽기', drill: '훈련', growth: '성장' },
    unsavedPiece: {
      message:
        '아직 저장하지 못한 글이 있어요. 앱을 끄기 전에 저장 공간을 비우거나 글을 복사해 두세요.',
      open: '열기',
    },
    openFailed: {
      title: '원고를 열지 못했어요',
      description:
        '글은 그대로 있어요.\n저장 공간을 비우고 다시 해 보세요.\n앱은 지우지 마세요. 원고도 사라져요.',
    },
    newerSchema: {
      title: '앱을 업데이트해 주세요',
      description: '새 버전에서 저장한 원고예요. 글은 그대로 있고, 업데이트하면 열려요.',
    },
    renderFailed: {
      title: '화면이 잠시 멈췄어요',
      description: '저장한 글은 그대로 있어요.\n처음 화면에서 이어 가세요.',
      action: '처음 화면으로',
    },
  },
});
