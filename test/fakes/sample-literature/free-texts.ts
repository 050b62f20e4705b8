import type { SampleText } from './sample-text';

export const SAMPLE_FREE_TEXTS: SampleText[] = [
  {
    id: 'sample-free-letter',
    title: '봄에 쓰는 편지',
    genre: 'free',
    introduction:
      '멀리 사는 친구에게 보내는 안부예요. 보고 싶다는 말을 무엇으로 대신하는지 보세요.',
    blocks: [
      '네가 두고 간 화분에 오늘 움이 텄어.',
      '새잎이 자꾸 현관 쪽을 기웃거려. 누굴 기다리는지 너는 알겠지.',
    ],
    hasSkeleton: false,
    annotations: [
      [
        '현관 쪽을 기웃거려',
        'personification',
        '기다리는 마음을 새잎의 몸짓으로 돌려 말했어요. 쑥스러운 말은 곁에 있는 것에게 시켜 보세요.',
      ],
    ],
    glosses: [['움', '풀이나 나무에 새로 돋는 싹']],
  },
  {
    id: 'sample-free-market',
    title: '새벽 시장',
    genre: 'free',
    introduction: '새벽 시장을 걸으며 적은 기록이에요. 코와 귀가 먼저 알아챈 것을 따라가 보세요.',
    blocks: [
      '골목 어귀부터 고소한 참기름 냄새가 났다.',
      '나르고, 쌓고, 외치고, 웃는다. 마수걸이를 한 생선 장수가 가장 크게 웃는다.',
    ],
    hasSkeleton: false,
    annotations: [
      [
        '고소한 참기름 냄새',
        'sensory',
        '시장이 보이기 전에 냄새가 먼저 와요. 장소를 소개할 때 가장 먼저 닿은 감각으로 시작해 보세요.',
      ],
      [
        '나르고, 쌓고, 외치고, 웃는다',
        'rhythm',
        '주어 없이 동사만 이어져 문장이 바빠요. 분주한 장면에서는 꾸밈말을 덜수록 빨라져요.',
      ],
    ],
    glosses: [['마수걸이', '그날 처음으로 물건을 파는 일']],
  },
  {
    id: 'sample-free-diary',
    title: '아무 일 없는 날',
    genre: 'free',
    introduction: '별일 없던 하루의 일기예요. 비어 있는 것과 차 있는 것을 견주어 보세요.',
    blocks: [
      '오늘은 한 번도 시계를 보지 않았다.',
      '달력은 비었는데 하루는 꽉 찼다. 툇마루에서 구름을 일곱 개나 보냈다.',
    ],
    hasSkeleton: false,
    annotations: [
      [
        '달력은 비었는데 하루는 꽉 찼다',
        'contrast',
        '빈 일정과 가득한 기분이 서로를 돋보이게 해요. 겉과 속이 달랐던 날은 그 둘을 나란히 적어 보세요.',
      ],
    ],
    glosses: [['툇마루', '방 바깥에 좁게 달아 낸 마루']],
  },
];
