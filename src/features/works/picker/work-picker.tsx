import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Piece } from '@/domain/drafts/piece';
import { cleanTitle } from '@/domain/drafts/piece-text';
import type { WorkSummary } from '@/domain/works/work';
import type { Action } from '@/providers/use-action';
import type { WorkTarget } from '@/services/works/finish-piece';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/divider';
import { ScreenFooter } from '@/ui/screen-footer';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import type { TextInputHandle } from '@/ui/text-input';
import { SCREEN_MARGIN } from '@/ui/theme';
import { createThemedStyles } from '@/ui/theme-context';

import { useCaptionFormat } from '../use-caption-format';
import { useTitleField } from '../use-title-field';
import { PiecePreview } from './piece-preview';
import { WorkOption } from './work-option';

/** The space between the caret and the keyboard, for the field's error and the footer. */
const KEYBOARD_OFFSET = 128;

interface WorkPickerProps {
  piece: Piece;
  /** The works that can take `piece`. Its own work is preselected when it is among them. */
  works: WorkSummary[];
  question: string;
  confirmLabel: string;
  confirmAction: Action<WorkTarget>;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

/** A form that selects an existing work for `piece`, or names a new one. */
export function WorkPicker({
  piece,
  works,
  question,
  confirmLabel,
  confirmAction,
}: WorkPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatWorkTotals } = useCaptionFormat();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const titleInputRef = useRef<TextInputHandle>(null);
  const { typedTitle, fieldProps, validateTitle } = useTitleField(cleanTitle(piece.title));
  const [selectedWorkId, setSelectedWorkId] = useState(piece.workId);
  const selectedWork = works.find(({ id }) => id === selectedWorkId);
  const sortedWorks = [
    ...works.filter(({ id }) => id === piece.workId),
    ...works.filter(({ id }) => id !== piece.workId),
  ];

  function selectWork(workId: string): void {
    Keyboard.dismiss();
    setSelectedWorkId(workId);
  }

  function submitTarget(): void {
    if (selectedWork) confirmAction.run({ kind: 'existing', workId: selectedWork.id });
    else if (validateTitle()) confirmAction.run({ kind: 'new', title: typedTitle });
    else titleInputRef.current?.focus();
  }

  return (
    <>
      <FlatList
        data={sortedWorks}
        extraData={selectedWorkId}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        renderScrollComponent={renderScrollView}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <PiecePreview piece={piece} workTitle={selectedWork?.title ?? typedTitle} />
            <Text role="heading" variant="title" style={styles.question}>
              {question}
            </Text>
            <WorkOption
              title={t('works.picker.newWork')}
              description={t('works.picker.newWorkDescription')}
              isSelected={!selectedWork}
              onSelect={() => setSelectedWorkId(null)}
            />
            {/* The uncontrolled field stays mounted while hidden, so that it keeps its text. */}
            <View style={selectedWork ? styles.hiddenField : styles.field}>
              <TextField ref={titleInputRef} {...fieldProps} />
            </View>
          </>
        }
        renderItem={({ item: work }) => (
          <>
            <Divider />
            <WorkOption
              title={work.title}
              description={formatWorkTotals(work)}
              coverGenre={work.genre}
              isSelected={work.id === selectedWorkId}
              onSelect={() => selectWork(work.id)}
            />
          </>
        )}
      />
      <KeyboardStickyView offset={{ opened: bottom }}>
        <ScreenFooter style={styles.footer}>
          <Button label={confirmLabel} isBusy={confirmAction.isPending} onPress={submitTarget} />
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 16 },
  question: { marginTop: 24, marginBottom: 4 },
  field: { paddingBottom: 20 },
  hiddenField: { display: 'none' },
  footer: { backgroundColor: colors.background },
}));
