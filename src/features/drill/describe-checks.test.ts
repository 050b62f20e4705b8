import type { CheckResult } from '@/domain/drills/check-result';
import { createI18n } from '@/i18n/create-i18n';

import { describeChecks } from './describe-checks';

const { t } = createI18n('ko');

test.each<[string, CheckResult]>([
  ['‘~에 의해’를 뺐어요', { kind: 'mustNotContain', phrase: '~에 의해', passed: true }],
  ['‘금일’을 빼거나 바꿔 보세요', { kind: 'mustNotContain', phrase: '금일', passed: false }],
  [
    '‘미리’, ‘예약’을 겹쳐 쓰지 않았어요',
    { kind: 'mustNotCombine', phrases: ['미리', '예약'], passed: true },
  ],
  [
    '‘정말’을 한 번만 써 보세요',
    { kind: 'mustNotRepeat', phrase: '정말', maxCount: 1, passed: false },
  ],
  [
    '‘~의’를 2번까지만 써 보세요',
    { kind: 'mustNotRepeat', phrase: '~의', maxCount: 2, passed: false },
  ],
  [
    '20자 안으로 줄여 보세요 (지금 31자)',
    { kind: 'maxLength', limit: 20, actual: 31, passed: false },
  ],
])('describes a check as %s', (expectedMessage, result) => {
  expect(describeChecks(t, [result])[0].message).toBe(expectedMessage);
});

test('lists the missing keywords in one message, before the checks that passed', () => {
  const messages = describeChecks(t, [
    { kind: 'mustNotContain', phrase: '금일', passed: true },
    { kind: 'mustContain', phrase: '보고서', passed: false },
    { kind: 'mustContain', phrase: '대리', passed: true },
    { kind: 'mustContain', phrase: '30', passed: false },
  ]);

  expect(messages).toEqual([
    { message: '이 낱말은 남겨 주세요: ‘보고서’, ‘30’', passed: false },
    { message: '‘금일’을 뺐어요', passed: true },
  ]);
});
