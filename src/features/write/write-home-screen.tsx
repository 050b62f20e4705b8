import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDatabaseQuery } from '@/providers/use-database-query';
import { useStartDraft } from '@/providers/use-start-draft';
import { useToday } from '@/providers/use-today';
import { loadWriteHome, type WriteHomeData } from '@/services/pieces/load-write-home';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { QueryContent } from '@/ui/query-content';
import { Screen } from '@/ui/screen';
import { TabHeader } from '@/ui/tab-header';
import { RADII, SCREEN_MARGIN, SHADOWS } from '@/ui/theme';

import { DailyPromptCard } from './daily-prompt-card';
import { DraftList } from './draft-list';
import { GenrePickerSheet } from './genre-picker-sheet';

export function WriteHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const startDraft = useStartDraft();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const homeQuery = useDatabaseQuery(
    ['write-home', today],
    (connection) => loadWriteHome(connection, today),
    {
      placeholderData: keepPreviousData,
    },
  );

  return (
    <Screen>
      <TabHeader title={t('shell.tabs.write')}>
        <IconButton
          icon={Search}
          label={t('common.search')}
          onPress={() => router.navigate('/search')}
        />
      </TabHeader>
      <QueryContent query={homeQuery}>
        {(data) => (
          <WriteHomeContent data={data} today={today} onNewDraft={() => setIsPickerOpen(true)} />
        )}
      </QueryContent>
      {isPickerOpen && (
        <GenrePickerSheet
          onSelect={(genre) => startDraft({ genre })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

interface WriteHomeContentProps {
  data: WriteHomeData;
  today: string;
  onNewDraft: () => void;
}

function WriteHomeContent({
  data: { drafts, isLibraryEmpty, streak },
  today,
  onNewDraft,
}: WriteHomeContentProps): ReactNode {
  const { t } = useTranslation();
  const promptCard = <DailyPromptCard date={today} streak={streak} />;

  if (drafts.length === 0) {
    return (
      <EmptyState
        header={promptCard}
        gridText={t('write.empty.gridText')}
        title={t('write.empty.title')}
        description={t('write.empty.description')}
      >
        <Button icon={Plus} label={t('write.newDraft')} onPress={onNewDraft} />
        <Button
          variant="text"
          label={t('write.importDraft')}
          onPress={() => router.navigate('/import')}
        />
        {isLibraryEmpty && (
          <Button
            variant="text"
            label={t('backup.newPhone.link')}
            onPress={() => router.navigate('/restore')}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      <DraftList drafts={drafts} header={promptCard} />
      <Button
        icon={Plus}
        label={t('write.newDraft')}
        onPress={onNewDraft}
        style={styles.floatingButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  floatingButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: 16,
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.raised,
  },
});
