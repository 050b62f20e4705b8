import { useRef, useState } from 'react';

import {
  getSectionStart,
  joinSections,
  MAX_SECTION_LENGTH,
  mergeWithPreviousSection,
  splitIntoSections,
  type TextSection,
} from '@/domain/drafts/text-sections';

/** A smaller insertion may be part of a composition or a dictation, which a remount would end. */
const MIN_PASTE_LENGTH = 1000;

interface SectionLayout {
  /** Changes with the section boundaries, which remounts the inputs. */
  key: number;
  /** The sections as they were when `key` changed. */
  sections: TextSection[];
  /** The index in the joined text at which the new inputs take focus. */
  caretIndex: number | null;
}

interface TextSections {
  layout: SectionLayout;
  getCurrentSections(): TextSection[];
  /** `selectionEnd` is the end of the section's selection before the change. */
  changeSectionText(sectionIndex: number, text: string, selectionEnd: number): void;
  removeBoundaryBefore(sectionIndex: number): void;
}

/** Divides a text among uncontrolled inputs. Typing causes no render and moves no boundary. */
export function useTextSections(
  initialText: string,
  onChangeText: (text: string) => void,
): TextSections {
  const [layout, setLayout] = useState<SectionLayout>(() => ({
    key: 0,
    sections: splitIntoSections(initialText),
    caretIndex: null,
  }));
  const sectionsRef = useRef(layout.sections);
  const layoutKeyRef = useRef(layout.key);

  // Events that were queued before a remount carry the section indexes of the previous layout.
  function isLayoutStale(): boolean {
    return layoutKeyRef.current !== layout.key;
  }

  function remountInputs(sections: TextSection[], caretIndex: number): void {
    sectionsRef.current = sections;
    layoutKeyRef.current = layout.key + 1;
    setLayout({ key: layout.key + 1, sections, caretIndex });
  }

  return {
    layout,
    getCurrentSections: () => sectionsRef.current,
    changeSectionText(sectionIndex, text, selectionEnd) {
      const sections = sectionsRef.current;
      const section = sections[sectionIndex];
      if (!section || isLayoutStale()) return;
      sectionsRef.current = sections.toSpliced(sectionIndex, 1, { ...section, text });
      const joinedText = joinSections(sectionsRef.current);
      onChangeText(joinedText);

      const addedLength = text.length - section.text.length;
      if (addedLength < MIN_PASTE_LENGTH || text.length <= MAX_SECTION_LENGTH) return;
      const caretIndex = getSectionStart(sections, sectionIndex) + selectionEnd + addedLength;
      remountInputs(splitIntoSections(joinedText), caretIndex);
    },
    removeBoundaryBefore(sectionIndex) {
      if (isLayoutStale()) return;
      const sections = sectionsRef.current;
      remountInputs(
        mergeWithPreviousSection(sections, sectionIndex),
        getSectionStart(sections, sectionIndex),
      );
    },
  };
}
