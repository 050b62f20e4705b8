import { DRILL_TECHNIQUES } from '../drills/drill-technique';
import { findWeakestTechnique } from './find-weakest-technique';

test.each([
  [[0.9, 0.6, 0.7], 'translationese'],
  [[null, 0.5, 0], 'active-voice'],
  [[null, 0.2, null], null],
  [[1, 1, null], null],
  [[null, null, null], null],
])('maps the accuracies %j to %s', (accuracies, expectedTechnique) => {
  const techniques = accuracies.map((accuracy, index) => ({
    technique: DRILL_TECHNIQUES[index],
    accuracy,
  }));

  expect(findWeakestTechnique(techniques)).toBe(expectedTechnique);
});
