import { defineCatalog } from '../define-catalog';

export const importCatalog = defineCatalog({
  en: {
    source: {
      title: 'Import a draft',
      heading: 'Pick up where you left off',
      description:
        'Paste your text, or choose a .txt or .md file. You will see what it still lacks.',
      textLabel: 'Text to import',
      placeholder: 'Paste your draft here',
      paste: 'Paste',
      pasteMore: 'Paste more',
      chooseFile: 'Choose file',
      next: 'Next',
    },
    failure: {
      empty: 'There is no body text to import. Paste a draft or choose another file.',
      'too-long': 'The text is over 100,000 characters. Import it one chapter at a time.',
      'too-large': 'The file is over 1 MB. Copy one chapter from it and paste it here.',
      'formatted-document':
        'This is a formatted document such as HWP, Word, PDF or RTF. Open it, copy the text and paste it here.',
      binary: 'This is not a text file. Choose a .txt or .md file, or paste the text here.',
      'not-utf8':
        'The file is not UTF-8 text. Encodings such as CP949 and UTF-16 cannot be read. Open it, copy the text and paste it here.',
      unreadable: 'The file could not be read. Choose it again, or paste the text here.',
      'empty-clipboard':
        'There is nothing to paste. Copy your text first, and allow pasting if you are asked.',
    },
    arrange: {
      title: 'Fit it to a skeleton',
      titlePlaceholder: 'Optional',
      genre: 'Genre',
      instructions: 'Use the arrows to move a boundary, or tap a passage to choose its slot.',
      emptySlot: 'Still to write',
      moveUp: 'Start {{label}} one passage earlier',
      moveDown: 'Start {{label}} one passage later',
      startsAt: '{{label}} starts at: {{text}}',
      isEmpty: '{{label}} is empty',
      showHidden: 'Show {{lineCount, number}} more',
      collapse: 'Show less',
      chooseSlot: 'Choose a slot',
      keepsOrder: 'The passages in between move too, so the order stays the same.',
      currentSlot: 'Current slot',
      movedCount_one: 'Moves this passage',
      movedCount_other: 'Moves {{count, number}} passages',
      confirm: 'Import and keep writing',
    },
    discard: {
      title: 'Leave without importing?',
      message: 'The text that you entered here is not saved yet.',
      confirm: 'Leave',
    },
  },
  ko: {
    source: {
      title: '쓰다 만 글 가져오기',
      heading: '멈춘 자리에서 다시 시작해요',
      description: '글을 붙여 넣거나 .txt, .md 파일을 골라요.\n뼈대에 맞춰 보면 더 쓸 곳이 보여요.',
      textLabel: '가져올 글',
      placeholder: '여기에 글을 붙여 넣어요',
      paste: '붙여 넣기',
      pasteMore: '이어 붙이기',
      chooseFile: '파일 고르기',
      next: '다음',
    },
    failure: {
      empty: '가져올 본문이 없어요. 글을 붙여 넣거나 다른 파일을 골라 주세요.',
      'too-long': '글이 10만 자를 넘어요. 한 장씩 나눠서 가져와 주세요.',
      'too-large': '파일이 1MB를 넘어요. 한 장씩 복사해서 붙여 넣어 주세요.',
      'formatted-document':
        '한글(HWP), 워드, PDF, RTF처럼 서식이 든 문서예요. 문서를 열고 글을 복사해서 붙여 넣어 주세요.',
      binary: '텍스트 파일이 아니에요. .txt나 .md 파일을 고르거나 글을 붙여 넣어 주세요.',
      'not-utf8':
        'UTF-8 텍스트가 아니에요. CP949나 UTF-16으로 저장한 파일은 읽지 못해요. 파일을 열고 글을 복사해서 붙여 넣어 주세요.',
      unreadable: '파일을 읽지 못했어요. 다시 고르거나 글을 붙여 넣어 주세요.',
      'empty-clipboard': '붙여 넣을 글이 없어요. 글을 먼저 복사하고, 붙여 넣기를 허용해 주세요.',
    },
    arrange: {
      title: '뼈대에 맞추기',
      titlePlaceholder: '나중에 정해도 돼요',
      genre: '갈래',
      instructions: '화살표로 경계를 옮기거나, 대목을 눌러 칸을 골라요.',
      emptySlot: '이제 쓸 칸',
      moveUp: '{{label}} 한 대목 앞에서 시작',
      moveDown: '{{label}} 한 대목 뒤에서 시작',
      startsAt: '{{label}} 칸의 시작: {{text}}',
      isEmpty: '{{label}} 칸이 비었어요',
      showHidden: '{{lineCount, number}}개 더 보기',
      collapse: '접기',
      chooseSlot: '어느 칸에 넣을까요?',
      keepsOrder: '글 순서가 바뀌지 않게 사이에 있는 대목도 함께 옮겨요.',
      currentSlot: '지금 있는 칸',
      movedCount_other: '대목 {{count, number}}개를 옮겨요',
      confirm: '가져와서 이어 쓰기',
    },
    discard: {
      title: '가져오지 않고 나갈까요?',
      message: '여기에 넣은 글은 아직 저장하지 않았어요.',
      confirm: '나가기',
    },
  },
});
