import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EMPTY_TEXT_FILTER, selectTexts, type TextFilter } from '@/domain/literature/select-texts';
import { useServices } from '@/providers/services-context';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { listReadTextIds } from '@/storage/reading-state-repository';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { TabHeader } from '@/ui/tab-header';
import { SCREEN_MARGIN } from '@/ui/theme';
import { useBackHandler } from '@/ui/use-back-handler';
import { VirtualList } from '@/ui/virtual-list';

import { TextFilterChips } from './text-filter-chips';
import { TextListItem } from './text-list-item';

export function ReadScreen(): ReactNode {
  const { t } = useTranslation();
  const allTexts = useServices().literature.listTexts();
  const readTextIdsQuery = useDatabaseQuery(['read-text-ids'], listReadTextIds);
  const [filter, setFilter] = useState(EMPTY_TEXT_FILTER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const texts = selectTexts(allTexts, filter);

  function changeFilter(changes: Partial<TextFilter>): void {
    setFilter({ ...filter, ...changes });
  }

  function closeSearch(): void {
    setIsSearchOpen(false);
    changeFilter({ query: '' });
  }

  function resetFilter(): void {
    setIsSearchOpen(false);
    setFilter(EMPTY_TEXT_FILTER);
  }

  return (
    <Screen>
      <TabHeader title={t('shell.tabs.read')}>
        {isSearchOpen ? (
          <Button variant="text" label={t('common.cancel')} onPress={closeSearch} />
        ) : (
          <IconButton
            icon={Search}
            label={t('common.search')}
            onPress={() => setIsSearchOpen(true)}
          />
        )}
      </TabHeader>
      {isSearchOpen && (
        <SearchBar onChangeQuery={(query) => changeFilter({ query })} onClose={closeSearch} />
      )}
      <TextFilterChips filter={filter} totalTextCount={allTexts.length} onChange={changeFilter} />
      {texts.length === 0 ? (
        <EmptyState
          gridText={t('read.noMatch.gridText')}
          title={t('read.noMatch.title')}
          description={t('read.noMatch.description')}
        >
          <Button variant="secondary" label={t('read.noMatch.action')} onPress={resetFilter} />
        </EmptyState>
      ) : (
        <QueryContent query={readTextIdsQuery}>
          {(readTextIds) => (
            <VirtualList
              // A new filter shows its results from the first row.
              key={JSON.stringify(filter)}
              data={texts}
              extraData={readTextIds}
              keyExtractor={(text) => text.id}
              estimatedItemSize={107}
              onScrollBeginDrag={Keyboard.dismiss}
              renderItem={({ item }) => (
                <TextListItem
                  text={item}
                  isRead={readTextIds.includes(item.id)}
                  selectedTechnique={filter.technique}
                />
              )}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}

interface SearchBarProps {
  onChangeQuery: (query: string) => void;
  onClose: () => void;
}

function SearchBar({ onChangeQuery, onClose }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  useBackHandler(onClose);
  return (
    <View style={styles.searchBar}>
      <SearchField label={t('read.searchLabel')} onChangeQuery={onChangeQuery} />
    </View>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
