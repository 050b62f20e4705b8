import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Annotation, Gloss, LiteraryText } from '@/domain/literature/literary-text';
import { isAnnotation, quoteSpan, type TextMark } from '@/domain/literature/reader-paragraphs';
import { useStartDraft } from '@/providers/use-start-draft';
import { Button } from '@/ui/button';
import { InlineSheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

import { AnnotationDetails } from './annotation-details';

interface MarkSheetProps {
  text: LiteraryText;
  mark: TextMark;
  onSelectMark: (mark: TextMark) => void;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

export function MarkSheet({ text, mark, onSelectMark, ...sheetProps }: MarkSheetProps): ReactNode {
  return (
    <InlineSheet contentKey={String(mark.start)} maxHeightRatio={0.66} {...sheetProps}>
      {isAnnotation(mark) ? (
        <View style={styles.annotation}>
          <AnnotationDetails text={text} annotation={mark} onSelect={onSelectMark} />
          {/* Not the sheet's footer, which would leave no room for the note at large text sizes. */}
          <TryTechniqueButton text={text} annotation={mark} />
        </View>
      ) : (
        <GlossDetails text={text} gloss={mark} />
      )}
    </InlineSheet>
  );
}

function GlossDetails({ text, gloss }: { text: LiteraryText; gloss: Gloss }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.gloss}>
      <Text role="heading" variant="captionStrong" color="textSecondary">
        {t('read.reader.gloss')}
      </Text>
      <Text variant="heading">{quoteSpan(text.body, gloss)}</Text>
      <Text color="textSecondary">{gloss.meaning}</Text>
    </View>
  );
}

interface TryTechniqueButtonProps {
  text: LiteraryText;
  annotation: Annotation;
}

function TryTechniqueButton({ text, annotation }: TryTechniqueButtonProps): ReactNode {
  const { t } = useTranslation();
  const startDraft = useStartDraft();
  const guide = t('read.draftGuide', {
    technique: t(`common.literaryTechnique.${annotation.technique}`),
    instruction: t(`read.techniqueInstruction.${annotation.technique}`),
    quote: quoteSpan(text.body, annotation),
    author: text.authorLabel,
    title: text.title,
  });
  return (
    <Button
      variant="secondary"
      icon={PenLine}
      label={t('read.reader.tryTechnique')}
      onPress={() => startDraft({ genre: 'free', guide })}
    />
  );
}

const styles = StyleSheet.create({ annotation: { gap: 12 }, gloss: { gap: 4, paddingBottom: 12 } });
