import { getSettings } from '@/storage/settings-repository';

import { createTestServices } from '../../../test/support/test-services';
import { setRuleEnabled } from './set-rule-enabled';

test('applies overlapping changes in order and without duplicates', async () => {
  const services = await createTestServices();

  await Promise.all([
    setRuleEnabled(services, { ruleId: 'a', isEnabled: false }),
    setRuleEnabled(services, { ruleId: 'b', isEnabled: false }),
    setRuleEnabled(services, { ruleId: 'b', isEnabled: false }),
    setRuleEnabled(services, { ruleId: 'c', isEnabled: false }),
    setRuleEnabled(services, { ruleId: 'a', isEnabled: true }),
  ]);

  expect((await services.database.read(getSettings)).disabledRuleIds).toEqual(['b', 'c']);
});
