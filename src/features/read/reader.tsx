import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LiteraryText } from '@/domain/literature/literary-text';
import type { TextMark } from '@/domain/literature/reader-paragraphs';
import { TEXT_SCALES } from '@/domain/settings';
import { useSettings } from '@/providers/use-settings';
import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { StackHeader } from '@/ui/stack-header';

import { MarkListSheet } from './mark-list-sheet';
import { MarkSheet } from './mark-sheet';
import { ReaderBody } from './reader-body';
import { TextSizeSheet } from './text-size-sheet';

type OpenSheet = { kind: 'mark'; mark: TextMark } | { kind: 'mark-list' } | { kind: 'text-size' };

interface ReaderProps {
  text: LiteraryText;
  resumeIndex: number;
}

export function Reader({ text, resumeIndex }: ReaderProps): ReactNode {
  const { t } = useTranslation();
  const textScale = TEXT_SCALES[useSettings().readerTextSize];
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const [markSheetHeight, setMarkSheetHeight] = useState<number>();
  const [isSkeletonVisible, setIsSkeletonVisible] = useState(false);
  const selectedMark = openSheet?.kind === 'mark' ? openSheet.mark : null;

  function changeSheet(sheet: OpenSheet | null): void {
    setOpenSheet(sheet);
    if (sheet?.kind !== 'mark') setMarkSheetHeight(undefined);
  }

  const selectMark = (mark: TextMark): void => changeSheet({ kind: 'mark', mark });
  const showMarkList = (): void => changeSheet({ kind: 'mark-list' });
  const closeSheet = (): void => changeSheet(null);

  return (
    <>
      <StackHeader>
        {text.hasSkeleton && (
          <Chip
            label={t('read.reader.skeleton')}
            isSelected={isSkeletonVisible}
            onPress={() => setIsSkeletonVisible(!isSkeletonVisible)}
          />
        )}
        <IconButton
          icon={ALargeSmall}
          label={t('read.reader.textSize')}
          onPress={() => changeSheet({ kind: 'text-size' })}
          style={styles.textSizeButton}
        />
        <IconButton
          icon={Highlighter}
          label={t('read.reader.notesAndGlosses')}
          onPress={showMarkList}
        />
      </StackHeader>
      <ReaderBody
        text={text}
        resumeIndex={resumeIndex}
        appearance={{ textScale, selectedMark, isSkeletonVisible }}
        sheetHeight={markSheetHeight}
        onSelectMark={selectMark}
        onShowMarkList={showMarkList}
      />
      {openSheet?.kind === 'mark-list' && (
        <MarkListSheet text={text} onSelectMark={selectMark} onClose={closeSheet} />
      )}
      {openSheet?.kind === 'text-size' && <TextSizeSheet onClose={closeSheet} />}
      {selectedMark && (
        <MarkSheet
          text={text}
          mark={selectedMark}
          onSelectMark={selectMark}
          onHeightChange={setMarkSheetHeight}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ textSizeButton: { marginLeft: 6 } });
