import { defineCatalog } from '../define-catalog';

export const growthCatalog = defineCatalog({
  en: {
    title: {
      names: {
        novice: 'Novice',
        apprentice: 'Apprentice',
        craftsman: 'Craftsman',
        stylist: 'Stylist',
        master: 'Master of the Sentence',
      },
      remaining: '{{remainingCount}} to {{title}}',
      highest: 'Highest title',
      progressLabel: 'Progress to the next title',
      finishedPieces_one: '{{count, number}} piece',
      finishedPieces_other: '{{count, number}} pieces',
      passedDrills_one: '{{count, number}} drill',
      passedDrills_other: '{{count, number}} drills',
      invitation: 'Finish pieces and pass drills',
    },
    streak: {
      heading_zero: '0-day streak',
      heading_one: '{{count, number}}-day streak',
      heading_other: '{{count, number}}-day streak',
      emptyGridText: 'One square\nfor each day.',
      calendar: 'Goal met on {{metCount}} of the last {{dayCount}} days',
    },
    goal: {
      progressLabel: 'Today’s goal: {{activityCount}} of {{dailyGoal}}',
      met: 'Today’s goal met',
      remaining_one: 'One sentence or drill fills today’s square',
      remaining_other: '{{count}} more sentences or drills fill today’s square',
    },
    totals: {
      finishedPieces: 'Finished pieces',
      pieceCount: '{{total, number}}',
      characters: 'Characters written',
      characterCount: '{{total, number}}',
    },
    accuracy: {
      heading: 'Accuracy',
      window: 'Latest {{attemptCount}} attempts',
      invitation: 'Pick a technique and try one drill. Its bar starts with your first answer.',
      noAttempts: 'no attempts yet',
      lowest: 'lowest',
      hint: 'Starts drills for this technique',
    },
    milestone: {
      firstGoal: 'You met today’s goal. Your streak starts here.',
      goal: 'You met today’s goal, {{streak, number}} days in a row.',
      title: 'You earned a new title: {{title}}.',
    },
  },
  ko: {
    title: {
      names: {
        novice: '초심자',
        apprentice: '문하생',
        craftsman: '장인',
        stylist: '문장가',
        master: '문장의 대가',
      },
      remaining: '{{title}}까지 {{remainingCount}}',
      highest: '가장 높은 칭호',
      progressLabel: '다음 칭호까지',
      finishedPieces_other: '완성한 글 {{count, number}}편',
      passedDrills_other: '통과한 훈련 {{count, number}}개',
      invitation: '완성하고 훈련하면 칭호가 올라요',
    },
    streak: {
      heading_zero: '연속 0일',
      heading_other: '{{count, number}}일째 쓰는 중',
      emptyGridText: '하루에 한 칸씩,\n오늘부터 채워 봐요.',
      calendar: '최근 {{dayCount}}일 가운데 {{metCount}}일 목표를 채웠어요',
    },
    goal: {
      progressLabel: '오늘 목표 {{dailyGoal}}개 가운데 {{activityCount}}개',
      met: '오늘 목표를 채웠어요',
      remaining_other: '문장이나 훈련 {{count}}개면 오늘 칸을 채워요',
    },
    totals: {
      finishedPieces: '완성한 글',
      pieceCount: '{{total, number}}편',
      characters: '지금까지 쓴 글자',
      characterCount: '{{total, number}}자',
    },
    accuracy: {
      heading: '기법별 정답률',
      window: '최근 {{attemptCount}}회',
      invitation: '기법을 골라 한 문장만 고쳐 보세요. 첫 답부터 막대가 자라요.',
      noAttempts: '아직 풀지 않았어요',
      lowest: '가장 낮아요',
      hint: '이 기법 훈련을 시작해요',
    },
    milestone: {
      firstGoal: '오늘 목표를 채웠어요. 내일도 이어 가요.',
      goal: '오늘 목표를 채웠어요. {{streak, number}}일째 쓰고 있어요.',
      title: '‘{{title}}’ 칭호를 얻었어요.',
    },
  },
});
