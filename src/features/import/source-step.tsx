import { router } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import {
  type DraftParseResult,
  type ImportedDraft,
  parseDraftText,
} from '@/domain/drafts/parse-draft-text';
import { isBlank } from '@/domain/text/blank-text';
import { countCharacters } from '@/domain/text/count-characters';
import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';
import { type DraftPickFailure, pickDraftFile } from '@/services/import/pick-draft-file';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { ScreenFooter } from '@/ui/screen-footer';
import { StackHeader } from '@/ui/stack-header';
import { Text } from '@/ui/text';
import { TextInput } from '@/ui/text-input';
import { SCREEN_MARGIN } from '@/ui/theme';

type SourceFailure = DraftPickFailure | 'unreadable' | 'empty-clipboard';

interface SourceStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onParsed: (draft: ImportedDraft) => void;
}

export function SourceStep({ text, onChangeText, onParsed }: SourceStepProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard, filePicker } = useServices();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [pasteCount, setPasteCount] = useState(0);
  const [failure, setFailure] = useState<SourceFailure | null>(null);

  function changeText(nextText: string): void {
    setFailure(null);
    onChangeText(nextText);
  }

  function handleResult(result: DraftParseResult<SourceFailure> | null): void {
    Keyboard.dismiss();
    if (result?.ok) onParsed(result);
    else setFailure(result?.reason ?? null);
  }

  const pickAction = useAction(() =>
    pickDraftFile(filePicker).then(handleResult, () => setFailure('unreadable')),
  );

  const pasteAction = useAction(
    async () => {
      const clipboardText = await clipboard.getText();
      if (isBlank(clipboardText)) return setFailure('empty-clipboard');
      changeText(isBlank(text) ? clipboardText : `${text}\n\n${clipboardText}`);
      setPasteCount(pasteCount + 1);
    },
    { errorMessage: t('import.failure.empty-clipboard') },
  );

  return (
    <>
      <StackHeader title={t('import.source.title')} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {/* On a small phone, the introduction would push the input under the keyboard. */}
        {!isKeyboardVisible && (
          <>
            <Text role="heading" variant="title">
              {t('import.source.heading')}
            </Text>
            <Text color="textSecondary" style={styles.description}>
              {t('import.source.description')}
            </Text>
          </>
        )}
        {failure && <FailureNotice failure={failure} />}
        <Card style={styles.card}>
          <TextInput
            key={pasteCount}
            aria-label={t('import.source.textLabel')}
            variant="manuscript"
            multiline
            defaultValue={text}
            placeholder={t('import.source.placeholder')}
            onChangeText={changeText}
            style={styles.input}
          />
        </Card>
        <Text variant="caption" color="textSecondary" align="right">
          {t('common.characterCount', { count: countCharacters(text) })}
        </Text>
      </ScrollView>
      {isBlank(text) ? (
        <ScreenFooter style={styles.actions}>
          <Button
            variant="secondary"
            icon={FileText}
            label={t('import.source.chooseFile')}
            isBusy={pickAction.isPending}
            onPress={() => pickAction.run()}
            style={styles.action}
          />
          <Button
            icon={ClipboardPaste}
            label={t('import.source.paste')}
            onPress={() => pasteAction.run()}
            style={styles.action}
          />
        </ScreenFooter>
      ) : (
        <ScreenFooter style={styles.actions}>
          <Button
            variant="secondary"
            icon={ClipboardPaste}
            label={t('import.source.pasteMore')}
            onPress={() => pasteAction.run()}
            style={styles.action}
          />
          <Button
            label={t('import.source.next')}
            onPress={() => handleResult(parseDraftText(text))}
            style={styles.action}
          />
        </ScreenFooter>
      )}
    </>
  );
}

function FailureNotice({ failure }: { failure: SourceFailure }): ReactNode {
  const { t } = useTranslation();
  const restoreLink = {
    label: t('backup.newPhone.link'),
    onPress: () => router.replace('/restore'),
  };
  return (
    <Notice
      tone="error"
      message={t(`import.failure.${failure}`)}
      actions={failure === 'backup-file' ? [restoreLink] : []}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  description: { marginBottom: 8 },
  card: { flexGrow: 1, minHeight: 120 },
  // Out of the layout flow, so that a long text scrolls inside the card and does not enlarge it.
  input: { ...StyleSheet.absoluteFill, height: '100%', padding: 16, paddingTop: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '48%', paddingHorizontal: 8 },
});
