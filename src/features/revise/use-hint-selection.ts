import { useState } from 'react';

import { getHintId, type Hint } from '@/domain/revise/hint';

interface HintSelection {
  selectedHint: Hint | null;
  selectHint(hint: Hint): void;
  clearSelection(): void;
  /** Moves by `step`, and wraps around at either end. */
  moveSelection(step: 1 | -1): void;
  /** Selects the hint that was last cleared or, if it is gone, its successor. */
  resumeSelection(): void;
}

export function useHintSelection(hints: readonly Hint[]): HintSelection {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [resumeIndex, setResumeIndex] = useState(0);
  const selectedIndex = hints.findIndex((hint) => getHintId(hint) === selectedId);
  // Otherwise a hint that was filtered out or edited away would reopen when it reappears.
  if (selectedId !== null && selectedIndex === -1) setSelectedId(null);

  function selectIndex(index: number): void {
    const hint = hints.at(index % hints.length);
    if (hint) setSelectedId(getHintId(hint));
  }

  function clearSelection(): void {
    if (selectedIndex !== -1) setResumeIndex(selectedIndex);
    setSelectedId(null);
  }

  return {
    selectedHint: hints[selectedIndex] ?? null,
    selectHint: (hint) => setSelectedId(getHintId(hint)),
    clearSelection,
    moveSelection: (step) => selectIndex(selectedIndex + step),
    resumeSelection: () => selectIndex(resumeIndex),
  };
}
