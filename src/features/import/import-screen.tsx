import { router, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportedDraft } from '@/domain/drafts/parse-draft-text';
import { isBlank } from '@/domain/text/blank-text';
import { getEditorRoute } from '@/providers/routes';
import { Dialog } from '@/ui/dialog';
import { KeyboardAvoidingScreen } from '@/ui/keyboard-avoiding-screen';

import { ArrangeStep } from './arrange-step';
import { SourceStep } from './source-step';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pastedText, setPastedText] = useState('');
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const [draft, setDraft] = useState<ImportedDraft | null>(null);
  const [createdPieceId, setCreatedPieceId] = useState<string | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  const hasUnsavedDraft = createdPieceId === null && (draft !== null || !isBlank(pastedText));
  usePreventRemove(hasUnsavedDraft, ({ data }) => {
    if (draft) setDraft(null);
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
          title={typedTitle ?? draft.title}
          onChangeTitle={setTypedTitle}
          onBack={() => setDraft(null)}
          onCreated={setCreatedPieceId}
        />
      ) : (
        <SourceStep text={pastedText} onChangeText={setPastedText} onParsed={setDraft} />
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
