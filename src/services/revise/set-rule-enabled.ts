import { getSettings, updateSettings } from '@/storage/settings-repository';

import type { ServiceContext } from '../service-context';

export interface RuleState {
  ruleId: string;
  isEnabled: boolean;
}

/** Reads and writes `disabledRuleIds` in one transaction, so that overlapping calls all apply. */
export function setRuleEnabled(
  { database }: ServiceContext,
  { ruleId, isEnabled }: RuleState,
): Promise<void> {
  return database.write(async (connection) => {
    const { disabledRuleIds } = await getSettings(connection);
    const otherRuleIds = disabledRuleIds.filter((id) => id !== ruleId);
    await updateSettings(connection, {
      disabledRuleIds: isEnabled ? otherRuleIds : [...otherRuleIds, ruleId],
    });
  });
}
