import type { Drill } from '@/domain/drills/drill';

type DrillOverrides = Partial<Omit<Drill, 'checks'>> & { checks?: Partial<Drill['checks']> };

export function createDrill({ checks, ...fields }: DrillOverrides = {}): Drill {
  return {
    id: 'active-voice-01',
    technique: 'active-voice',
    difficulty: 1,
    source: '이 보고서는 김 대리에 의해 작성되었다.',
    modelAnswer: '김 대리가 이 보고서를 썼다.',
    alternativeAnswers: ['이 보고서는 김 대리가 작성했습니다.', '김 대리가 쓴 보고서예요.'],
    explanation: '보고서를 쓴 사람을 주어로 세워요.',
    ...fields,
    checks: {
      mustContain: ['보고서', '대리'],
      mustNotContain: ['~에 의해', '작성되-|쓰여지-', '되어지-'],
      maxLength: null,
      minSentences: null,
      ...checks,
    },
  };
}
