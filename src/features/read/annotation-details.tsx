import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { Annotation, LiteraryText } from '@/domain/literature/literary-text';
import { findOverlappingMarks, quoteSpan } from '@/domain/literature/reader-paragraphs';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';

interface AnnotationDetailsProps {
  text: LiteraryText;
  annotation: Annotation;
  onSelect: (annotation: Annotation) => void;
}

/** The note of `annotation`, and the glosses of the words that it covers. */
export function AnnotationDetails({
  text,
  annotation,
  onSelect,
}: AnnotationDetailsProps): ReactNode {
  const { t } = useTranslation();
  const noteCount = text.annotations.length;
  const index = text.annotations.indexOf(annotation);
  const previousAnnotation = text.annotations[index - 1];
  const nextAnnotation = text.annotations[index + 1];
  const glosses = findOverlappingMarks(text.glosses, annotation);

  /** Also announces `target`, because a screen reader's focus stays on the pressed button. */
  function selectAnnotation(target: Annotation): void {
    const technique = t(`common.literaryTechnique.${target.technique}`);
    onSelect(target);
    AccessibilityInfo.announceForAccessibility(
      `${technique}, ${quoteSpan(text.body, target)}, ${target.note}`,
    );
  }

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="captionStrong" color="accent" style={styles.technique}>
          {t(`common.literaryTechnique.${annotation.technique}`)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('read.reader.previousNote')}
          disabled={!previousAnnotation}
          onPress={() => previousAnnotation && selectAnnotation(previousAnnotation)}
        />
        <Text
          aria-label={t('read.reader.notePosition', { noteNumber: index + 1, noteCount })}
          variant="caption"
          color="textSecondary"
        >
          {`${index + 1} / ${noteCount}`}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('read.reader.nextNote')}
          disabled={!nextAnnotation}
          onPress={() => nextAnnotation && selectAnnotation(nextAnnotation)}
        />
      </View>
      <View style={styles.note}>
        <Text variant="heading" numberOfLines={2}>
          {quoteSpan(text.body, annotation)}
        </Text>
        <Text color="textSecondary">{annotation.note}</Text>
        {glosses.length > 0 && (
          <Card variant="inset" style={styles.glosses}>
            {glosses.map((gloss) => (
              <Text key={gloss.start} variant="caption" color="textSecondary">
                <Text variant="captionStrong">{quoteSpan(text.body, gloss)}</Text> {gloss.meaning}
              </Text>
            ))}
          </Card>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -14, marginBottom: -12 },
  technique: { flex: 1 },
  // Most notes fit this height, so the previous and next buttons stay under the finger.
  note: { gap: 4, minHeight: 132 },
  glosses: { gap: 4, marginTop: 6, paddingHorizontal: 14, paddingVertical: 10 },
});
