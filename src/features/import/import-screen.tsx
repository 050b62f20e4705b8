import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportedDraft } from '@/domain/drafts/parse-draft-text';
import { isBlank } from '@/domain/text/blank-text';
import { getEditorRoute } from '@/providers/routes';
import { useDatabaseQuery } from '@/providers/use-database-query';
import { findActiveWork } from '@/storage/work-repository';
import { Dialog } from '@/ui/dialog';
import { KeyboardAvoidingScreen } from '@/ui/keyboard-avoiding-screen';
import { useDoubleTapGuard } from '@/ui/use-double-tap-guard';

import { ArrangeStep } from './arrange-step';
import { SourceStep } from './source-step';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workId } = useLocalSearchParams<{ workId?: string }>();
  const workQuery = useDatabaseQuery(['work', workId], async (connection) =>
    workId === undefined ? null : findActiveWork(connection, workId),
  );
  // The confirm button appears at the position of Next.
  const tapGuard = useDoubleTapGuard();
  const [pastedText, setPastedText] = useState('');
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const [draft, setDraft] = useState<ImportedDraft | null>(null);
  const [createdPieceId, setCreatedPieceId] = useState<string | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function returnToSource(): void {
    setDraft(null);
    // A title that was typed for one file must not replace the title of the next.
    if (isBlank(pastedText)) setTypedTitle(null);
  }

  const hasUnsavedDraft = createdPieceId === null && (draft !== null || !isBlank(pastedText));
  usePreventRemove(hasUnsavedDraft, ({ data }) => {
    if (draft) returnToSource();
    else setBlockedAction(data.action);
  });

  // Navigates after the render that disables `usePreventRemove`.
  useEffect(() => {
    if (createdPieceId !== null) router.replace(getEditorRoute(createdPieceId));
  }, [createdPieceId]);

  function discardText(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <KeyboardAvoidingScreen>
      {draft ? (
        <ArrangeStep
          draft={draft}
          work={workQuery.data ?? null}
          title={typedTitle ?? draft.title}
          isConfirmDisabled={tapGuard.isLocked}
          onChangeTitle={setTypedTitle}
          onBack={returnToSource}
          onCreated={setCreatedPieceId}
        />
      ) : (
        <SourceStep
          text={pastedText}
          onChangeText={setPastedText}
          onParsed={(parsedDraft) => tapGuard.runAction(() => setDraft(parsedDraft))}
        />
      )}
      {blockedAction && (
        <Dialog
          title={t('import.discard.title')}
          message={t('import.discard.message')}
          confirmLabel={t('import.discard.confirm')}
          onConfirm={() => discardText(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </KeyboardAvoidingScreen>
  );
}
