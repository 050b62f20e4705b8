import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDatabaseQuery } from '@/providers/use-database-query';
import { searchLibrary } from '@/services/search/search-library';
import { KeyboardAvoidingScreen } from '@/ui/keyboard-avoiding-screen';
import { QueryContent } from '@/ui/query-content';
import { SearchField } from '@/ui/search-field';
import { StackHeader } from '@/ui/stack-header';

import { SearchResultList } from './search-result-list';

/** Skips the intermediate states of a syllable in composition, and keeps queries from queueing. */
const DEBOUNCE_MS = 200;

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [typedQuery, setTypedQuery] = useState('');
  const [query, setQuery] = useState('');
  const resultsQuery = useDatabaseQuery(
    ['search', query],
    (connection) => searchLibrary(connection, query),
    {
      gcTime: 0,
      placeholderData: keepPreviousData,
    },
  );

  useEffect(() => {
    const timer = setTimeout(() => setQuery(typedQuery), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedQuery]);

  return (
    <KeyboardAvoidingScreen>
      <StackHeader
        content={
          <View style={styles.field}>
            <SearchField label={t('search.label')} onChangeQuery={setTypedQuery} />
          </View>
        }
      />
      <QueryContent query={resultsQuery}>
        {(results) => <SearchResultList results={results} />}
      </QueryContent>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({ field: { marginRight: 10 } });
