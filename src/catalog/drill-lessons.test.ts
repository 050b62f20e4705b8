import { DRILL_TECHNIQUES } from '@/domain/drills/drill-technique';
import { createStyleChecker } from '@/domain/style/create-style-checker';

import { getDrillLesson } from './drill-lessons';
import { getStyleRules } from './style-rules';

const styleChecker = createStyleChecker(getStyleRules());

test.each(DRILL_TECHNIQUES)('the %s lesson has two rewrites with no style flag', (technique) => {
  const { examples } = getDrillLesson(technique);

  expect(examples.map(({ after }) => styleChecker.findFlags(after))).toEqual([[], []]);
});
