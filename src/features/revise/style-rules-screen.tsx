import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStyleRules } from '@/catalog/style-rules';
import { createRuleSearch } from '@/domain/revise/create-rule-search';
import { STYLE_CATEGORIES } from '@/domain/style/style-category';
import type { StyleRule } from '@/domain/style/style-rule';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { useChangeSettings, useSettings } from '@/providers/use-settings';
import { type RuleState, setRuleEnabled } from '@/services/revise/set-rule-enabled';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Divider } from '@/ui/divider';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { StackHeader } from '@/ui/stack-header';
import { SwitchRow } from '@/ui/switch-row';
import { VirtualList } from '@/ui/virtual-list';

import { EmptyListMessage } from './empty-list-message';

const RULE_FILTERS = ['all', ...STYLE_CATEGORIES, 'disabled'] as const;

type RuleFilter = (typeof RULE_FILTERS)[number];

export function StyleRulesScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { disabledRuleIds, skipDialogue } = useSettings();
  const changeSettings = useChangeSettings();
  const ruleAction = useAction((state: RuleState) => setRuleEnabled(services, state), {
    allowsOverlap: true,
  });
  const [searchRules] = useState(() => createRuleSearch(getStyleRules()));
  const [query, setQuery] = useState('');
  const [selectedFilter, setSelectedFilter] = useState<RuleFilter>('all');
  const foundRules = searchRules(query);

  function filterRules(filter: RuleFilter): StyleRule[] {
    if (filter === 'all') return foundRules;
    return foundRules.filter((rule) =>
      filter === 'disabled' ? disabledRuleIds.includes(rule.id) : rule.category === filter,
    );
  }

  function getFilterLabel(filter: RuleFilter): string {
    const name =
      filter === 'all' || filter === 'disabled'
        ? t(`revise.rules.${filter}`)
        : t(`common.styleCategory.${filter}`);
    return t('revise.chipLabel', { name, total: filterRules(filter).length });
  }

  const header = (
    <View style={styles.header}>
      <Card style={styles.dialogueCard}>
        <SwitchRow
          label={t('revise.rules.skipDialogue')}
          description={t('revise.rules.skipDialogueDescription')}
          value={skipDialogue}
          onChange={(value) => changeSettings({ skipDialogue: value })}
        />
      </Card>
      <SearchField autoFocus={false} label={t('revise.rules.search')} onChangeQuery={setQuery} />
      <View style={styles.chips}>
        {RULE_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={getFilterLabel(filter)}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter === selectedFilter ? 'all' : filter)}
          />
        ))}
      </View>
    </View>
  );

  return (
    <Screen>
      <StackHeader title={t('revise.rules.title')} />
      <VirtualList
        data={filterRules(selectedFilter)}
        extraData={disabledRuleIds}
        keyExtractor={(rule) => rule.id}
        estimatedItemSize={72}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyListMessage
            message={t(query === '' ? 'revise.rules.noneDisabled' : 'revise.rules.noMatches')}
          />
        }
        renderItem={({ item: rule }) => (
          <SwitchRow
            label={rule.title}
            description={rule.explanation}
            value={!disabledRuleIds.includes(rule.id)}
            onChange={(isEnabled) => ruleAction.run({ ruleId: rule.id, isEnabled })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingVertical: 4 },
  dialogueCard: { marginBottom: 8, paddingVertical: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
