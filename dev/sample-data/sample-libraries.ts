import { getSkeletonSlot } from '@/catalog/skeletons';
import type { Genre } from '@/domain/genre';
import { getSlotKeys } from '@/domain/skeleton';

interface SamplePiece {
  id: string;
  genre: Genre;
  title: string;
  texts: string[];
}

export interface SampleLibrary {
  works: { id: string; title: string; pieces: SamplePiece[] }[];
  /** Oldest first. */
  drafts: (SamplePiece & { workId?: string })[];
}

const UNREVISED_ESSAY = [
  '이삿날 아침, 베란다 구석에서 아버지의 자전거가 나왔다. 안장에는 먼지가 다소 두껍게 앉아 있었다.',
  '나는 아버지가 그 자전거로 놀러 가는 모습을 본 적이 없다. 바퀴는 늘 일터 쪽으로만 굴렀던 것 같다.',
  '짐받이는 아버지에 의해 세 번이나 고쳐졌다.\n겨울 새벽이면 대문 밖에서 체인 감기는 소리가 한참 이어졌고 나는 그 소리를 자명종으로 알고 눈을 떴다가 소리가 골목 끝으로 멀어진 뒤에야 이불을 끌어 올리고 다시 잠이 들곤 했다.',
  '그 소리는 오래 잊혀져 있었다. 금일은 내가 페달을 밟아 보기로 했다.',
];

const LONG_TITLE = '비가 그치고 버스도 끊긴 밤에 종점 매점 앞에서 우리가 끝내 하지 못한 이야기';

function createExamplePiece(id: string, genre: Genre, title: string, repeatCount = 1): SamplePiece {
  const texts = getSlotKeys(genre).map((slotKey) =>
    `${getSkeletonSlot(slotKey, 'ko').example}\n`.repeat(repeatCount).trimEnd(),
  );
  return { id, genre, title, texts };
}

function createExampleWork(
  id: string,
  genre: Genre,
  title: string,
  pieceTitles = [title],
  repeatCount = 1,
): SampleLibrary['works'][number] {
  const pieces = pieceTitles.map((pieceTitle, index) =>
    createExamplePiece(`${id}-${index + 1}`, genre, pieceTitle, repeatCount),
  );
  return { id, title, pieces };
}

export const SAMPLE_LIBRARIES = {
  usual: {
    works: [
      createExampleWork('free-work', 'free', '점심시간 메모'),
      createExampleWork('poem-work', 'poem', '빈 의자'),
      createExampleWork('essay-work', 'essay', '부엌의 계절', ['봄동', '여름 국수']),
      createExampleWork('story-work', 'story', '밤의 정류장', ['분실물', '우산 두 개', '막차']),
    ],
    drafts: [
      {
        id: 'poem-draft',
        genre: 'poem',
        title: '첫눈',
        texts: ['밤새 골목이\n흰 종이 한 장을 펴 놓았다'],
      },
      {
        id: 'story-draft',
        genre: 'story',
        title: '첫차',
        workId: 'story-work',
        texts: ['차고지의 불은 네 시 십 분에 켜졌다.', '맨 뒷자리에 어제 그 우산이 놓여 있었다.'],
      },
      { id: 'essay-draft', genre: 'essay', title: '아버지의 자전거', texts: UNREVISED_ESSAY },
    ],
  },
  long: {
    works: [
      createExampleWork('latin-work', 'essay', 'Notes from a Small Kitchen, 2027'),
      createExampleWork(
        'long-work',
        'story',
        LONG_TITLE,
        Array.from({ length: 30 }, (_, index) => `${index + 1}장. ${LONG_TITLE}`),
        12,
      ),
    ],
    drafts: [
      {
        id: 'untitled-draft',
        genre: 'story',
        title: '',
        workId: 'long-work',
        texts: [LONG_TITLE.repeat(3)],
      },
      {
        id: 'long-draft',
        genre: 'free',
        title: LONG_TITLE,
        texts: [`${UNREVISED_ESSAY.join('\n')}\n`.repeat(72)],
      },
    ],
  },
} satisfies Record<string, SampleLibrary>;
