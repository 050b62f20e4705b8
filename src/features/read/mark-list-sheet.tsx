import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LiteraryText } from '@/domain/literature/literary-text';
import { isAnnotation, quoteSpan, type TextMark } from '@/domain/literature/reader-paragraphs';
import { SegmentedControl } from '@/ui/segmented-control';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

const LIST_NAMES = ['annotations', 'glosses'] as const;

interface MarkListSheetProps {
  text: LiteraryText;
  onSelectMark: (mark: TextMark) => void;
  onClose: () => void;
}

/** Lists every note and gloss in full, as buttons that a screen reader can reach. */
export function MarkListSheet({ text, onSelectMark, onClose }: MarkListSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('annotations');

  return (
    <Sheet title={t('read.reader.notesAndGlosses')} onClose={onClose}>
      {text.glosses.length > 0 && (
        <SegmentedControl
          label={t('read.reader.notesAndGlosses')}
          options={LIST_NAMES}
          value={listName}
          getOptionLabel={(name) =>
            t(`read.reader.markList.${name}`, { markCount: text[name].length })
          }
          onChange={setListName}
        />
      )}
      {text[listName].map((mark) => (
        <Touchable key={mark.start} onPress={() => onSelectMark(mark)} style={styles.row}>
          {isAnnotation(mark) && (
            <Text variant="captionStrong" color="accent">
              {t(`common.literaryTechnique.${mark.technique}`)}
            </Text>
          )}
          <Text variant="heading" scale={0.9}>
            {quoteSpan(text.body, mark)}
          </Text>
          <Text color="textSecondary">{isAnnotation(mark) ? mark.note : mark.meaning}</Text>
        </Touchable>
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 4, paddingVertical: 14, borderBottomWidth: 1, borderColor: colors.border },
}));
