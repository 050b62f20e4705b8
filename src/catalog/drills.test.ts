import { DRILL_TECHNIQUES } from '@/domain/drills/drill-technique';

import { getDrills } from './drills';

test('loads 405 drills', () => {
  expect(getDrills()).toHaveLength(405);
});

test('orders the drills by technique', () => {
  expect([...new Set(getDrills().map(({ technique }) => technique))]).toEqual(DRILL_TECHNIQUES);
});
