import { getDisplayPhrase } from '@/domain/drills/check-entry';
import type { CheckResult } from '@/domain/drills/check-result';
import type { Drill } from '@/domain/drills/drill';
import { gradeAnswer } from '@/domain/drills/grade-answer';

const FAULT_CHECK_KINDS: readonly CheckResult['kind'][] = [
  'mustNotContain',
  'mustNotCombine',
  'mustNotRepeat',
  'maxLength',
  'minSentences',
];

function listInvalidAnswers({ source, modelAnswer, checks }: Drill): string[] {
  const keywords = checks.mustContain.map(getDisplayPhrase).join(' ');
  return [
    source,
    `${source}!`,
    source.replaceAll(' ', ''),
    `${source} 그렇다.`,
    'ㅋ',
    checks.mustContain.join(' '),
    keywords,
    `${keywords}.`,
    `${keywords}다.`,
    modelAnswer.replace(/ \S+$/, ''),
    `${modelAnswer} ㅁㄴㅇ`,
    `${modelAnswer} ${modelAnswer}`,
  ];
}

function listModelAnswerVariants({ modelAnswer }: Drill): string[] {
  return [modelAnswer.normalize('NFD'), `  ${modelAnswer} `, modelAnswer.replace(/\.$/, '')];
}

function findFailedChecks(drill: Drill, answer: string): CheckResult[] {
  return gradeAnswer(drill, answer).checkResults.filter(({ passed }) => !passed);
}

function checkAnswersPass(drill: Drill, answers: readonly string[]): string[] {
  return answers.flatMap((answer) =>
    findFailedChecks(drill, answer).map((result) => `"${answer}" fails ${JSON.stringify(result)}`),
  );
}

/** Checks that good answers to `drill` pass and that the source and nonsense fail. */
export function checkDrillGrading(drill: Drill): string[] {
  const errors = checkAnswersPass(drill, [drill.modelAnswer]);
  if (errors.length === 0) errors.push(...checkAnswersPass(drill, listModelAnswerVariants(drill)));
  errors.push(...checkAnswersPass(drill, drill.alternativeAnswers));

  for (const answer of listInvalidAnswers(drill)) {
    if (gradeAnswer(drill, answer).passed) errors.push(`"${answer}" must fail, but passes`);
  }
  if (!findFailedChecks(drill, drill.source).some(({ kind }) => FAULT_CHECK_KINDS.includes(kind))) {
    errors.push('source must fail mustNotContain, maxLength or minSentences');
  }
  return errors;
}
