import type { SampleText } from './sample-text';

export const SAMPLE_POEMS: SampleText[] = [
  {
    id: 'sample-poem-laundry',
    title: '빨래',
    genre: 'poem',
    introduction:
      '마당에 널린 빨래를 바라보는 시예요. 눈길이 옷에서 나에게로 옮겨 오는 곳을 찾아보세요.',
    blocks: [
      '바지랑대 끝에 흰 셔츠 하나\n두 팔 벌려 기지개를 켠다',
      '옷은 한나절이면 마르는데\n마음은 사흘째 젖어 있다',
      '나도 볕에 나가 선다',
    ],
    hasSkeleton: true,
    annotations: [
      [
        '두 팔 벌려 기지개를 켠다',
        'personification',
        '바람에 부푼 셔츠가 막 깨어난 사람이 됐어요. 사물의 움직임과 닮은 몸짓을 찾아보세요.',
      ],
      [
        '옷은 한나절이면 마르는데\n마음은 사흘째 젖어 있다',
        'contrast',
        '한나절과 사흘을 맞세워 마음이 더디다는 것을 보여 줘요. 잴 수 없는 것은 잴 수 있는 것 옆에 두면 드러나요.',
      ],
    ],
    glosses: [['바지랑대', '빨랫줄을 받치는 긴 막대']],
  },
  {
    id: 'sample-poem-snow',
    title: '첫눈',
    genre: 'poem',
    introduction: '밤사이 눈이 쌓이는 모습을 담았어요. 되풀이되는 말을 소리 내어 읽어 보세요.',
    blocks: ['지붕에 소복 담장에 소복\n밤새 도둑눈 다녀가고', '마당은 아직 쓰지 않은 편지'],
    hasSkeleton: false,
    annotations: [
      [
        '지붕에 소복 담장에 소복',
        'rhythm',
        '같은 말이 놓일 때마다 눈이 한 겹씩 쌓여요. 장소만 바꾸어 되풀이하면 풍경이 넓어져요.',
      ],
      [
        '아직 쓰지 않은 편지',
        'metaphor',
        '발자국 없는 마당이 빈 편지지가 됐어요. 비유로 끝을 맺고 뒷말은 읽는 이에게 남겨 보세요.',
      ],
    ],
    glosses: [['도둑눈', '밤사이 아무도 모르게 내린 눈']],
  },
  {
    id: 'sample-poem-tangerine',
    title: '귤',
    genre: 'poem',
    introduction: '귤 하나를 까는 동안의 시예요. 냄새와 맛이 오는 순서를 느껴 보세요.',
    blocks: ['껍질에 손톱을 넣자\n새콤한 안개가 튄다', '아랫목에 반쪽을 남겨 둔다\n네가 올 때까지'],
    hasSkeleton: false,
    annotations: [
      [
        '새콤한 안개가 튄다',
        'sensory',
        '눈에 보이는 즙에 맛을 붙여 입에 침이 고이게 해요. 한순간에 겹쳐 오는 두 감각을 함께 적어 보세요.',
      ],
    ],
    glosses: [['아랫목', '온돌방에서 아궁이에 가까워 따뜻한 쪽']],
  },
];
