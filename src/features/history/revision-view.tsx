import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { isSameContent } from '@/domain/drafts/piece-content';
import type { Revision } from '@/domain/revisions/revision';
import { listChangeRows, listTextRows, type RevisionRow } from '@/domain/revisions/revision-rows';
import { SaveFailureNotice } from '@/providers/save-failure-notice';
import type { PieceSession } from '@/services/pieces/piece-session';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { ScreenFooter } from '@/ui/screen-footer';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';

import { RevisionRowList } from './revision-row-list';
import { useRestoreRevision } from './use-restore-revision';

const VIEW_MODES = ['changes', 'text'] as const;

export function RevisionView({
  revision,
  session,
}: {
  revision: Revision;
  session: PieceSession;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const restoreAction = useRestoreRevision(revision);
  const currentContent = useStore(session.store, (state) => state.content);
  const [viewMode, setViewMode] = useState<(typeof VIEW_MODES)[number]>('changes');
  const isIdentical = isSameContent(currentContent, revision.content);
  const showsChanges = viewMode === 'changes' && !isIdentical;
  const rows = showsChanges
    ? listChangeRows(currentContent, revision.content)
    : listTextRows(revision.content);
  const length = t('common.characterCount', { count: revision.characterCount });

  return (
    <>
      <SaveFailureNotice session={session} />
      <RevisionRowList
        rows={rows}
        header={
          <View style={styles.header}>
            <Text color="textSecondary">{`${t(`history.reason.${revision.reason}`)} · ${length}`}</Text>
            {isIdentical ? (
              <Notice tone="info" message={t('history.identical')} />
            ) : (
              <SegmentedControl
                label={t('history.view.label')}
                options={VIEW_MODES}
                value={viewMode}
                getOptionLabel={(option) => t(`history.view.${option}`)}
                onChange={setViewMode}
              />
            )}
            {revision.characterCount === 0 && <Notice tone="info" message={t('history.noText')} />}
            {showsChanges && <DiffLegend rows={rows} />}
          </View>
        }
      />
      {!isIdentical && (
        <ScreenFooter>
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('history.keepsCurrent')}
          </Text>
          <Button
            label={t('history.restore')}
            isBusy={restoreAction.isPending}
            onPress={() => restoreAction.run()}
          />
        </ScreenFooter>
      )}
    </>
  );
}

function DiffLegend({ rows }: { rows: RevisionRow[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (rows.every(({ kind }) => kind === 'heading' || kind === 'collapsed')) {
    return <Notice tone="info" message={t('history.onlySpacing')} />;
  }
  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="captionStrong">{t('history.legend.title')}</Text>
      <Text variant="caption" color="success" style={styles.added}>
        {t('history.legend.added')}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.removed}>
        {t('history.legend.removed')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { gap: 12 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  added: { paddingHorizontal: 4, paddingVertical: 2, backgroundColor: colors.successMuted },
  removed: { textDecorationLine: 'line-through' },
}));
