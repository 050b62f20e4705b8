import { Fragment, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { insertMarks, type Marks } from '@/domain/drafts/insert-marks';
import { locateSpan } from '@/domain/drafts/text-sections';
import type { Span } from '@/domain/text/span';
import { TextInput, type TextInputHandle } from '@/ui/text-input';
import { MIN_TOUCH_SIZE } from '@/ui/theme';

import { SectionDivider } from './section-divider';
import { useTextSections } from './use-text-sections';

export interface SectionedInputHandle {
  /** `selection` indexes the whole text. */
  focus(selection: Span): void;
  /** Inserts `marks` at the selection of the section that had focus last. */
  insertMarks(marks: Marks): void;
}

interface SectionedInputProps {
  ref: Ref<SectionedInputHandle>;
  label: string;
  defaultValue: string;
  placeholder: string | undefined;
  minHeight: number;
  onBlur: () => void;
  onChangeText: (text: string) => void;
  onFocus: () => void;
}

/**
 * Edits a manuscript in one input, or a long one in several. React Native measures an input's whole
 * text after each keystroke, so the cost of typing follows the length of one section.
 */
export function SectionedInput({
  ref,
  label,
  defaultValue,
  placeholder,
  minHeight,
  onBlur,
  onChangeText,
  onFocus,
}: SectionedInputProps): ReactNode {
  const { t } = useTranslation();
  const { layout, getCurrentSections, changeSectionText, removeBoundaryBefore } = useTextSections(
    defaultValue,
    onChangeText,
  );
  const sectionCount = layout.sections.length;
  const inputsRef = useRef<(TextInputHandle | null)[]>([]);
  const activeIndexRef = useRef(sectionCount - 1);
  const focusedLayoutKeyRef = useRef(layout.key);

  function focusSelection(selection: Span): void {
    const { sectionIndex, span } = locateSpan(getCurrentSections(), selection);
    activeIndexRef.current = sectionIndex;
    inputsRef.current[sectionIndex]?.focus(span);
  }

  // Android shows no keyboard for an input that takes focus before it is attached.
  function focusRemountedInput(): void {
    const { key, caretIndex } = layout;
    if (caretIndex === null || focusedLayoutKeyRef.current === key) return;
    focusedLayoutKeyRef.current = key;
    focusSelection({ start: caretIndex, end: caretIndex });
  }

  useImperativeHandle(ref, () => ({
    focus: focusSelection,
    insertMarks(marks) {
      const input = inputsRef.current[activeIndexRef.current];
      const section = getCurrentSections()[activeIndexRef.current];
      if (!input || !section) return;
      const { text, caretIndex } = insertMarks(section.text, input.getSelection(), marks);
      input.replaceText(text, caretIndex);
    },
  }));

  function changeText(sectionIndex: number, text: string): void {
    const input = inputsRef.current[sectionIndex];
    if (input) changeSectionText(sectionIndex, text, input.getSelection().end);
  }

  function getSectionLabel(sectionIndex: number): string {
    if (sectionCount === 1) return label;
    return t('editor.sections.label', { label, sectionNumber: sectionIndex + 1, sectionCount });
  }

  return layout.sections.map((section, index) => (
    <Fragment key={`${layout.key}-${index}`}>
      {index > 0 && (
        <SectionDivider sectionIndex={index} onPress={() => removeBoundaryBefore(index)} />
      )}
      <TextInput
        ref={(input) => {
          inputsRef.current[index] = input;
        }}
        aria-label={getSectionLabel(index)}
        variant="manuscript"
        multiline
        scrollEnabled={false}
        defaultValue={section.text}
        placeholder={sectionCount === 1 ? placeholder : undefined}
        onBlur={onBlur}
        onChangeText={(text) => changeText(index, text)}
        onFocus={() => {
          activeIndexRef.current = index;
          onFocus();
        }}
        onLayout={focusRemountedInput}
        style={{ minHeight: sectionCount === 1 ? minHeight : MIN_TOUCH_SIZE }}
      />
    </Fragment>
  ));
}
