import { useState } from 'react';

import { getHintId, type Hint } from '@/domain/revise/hint';

interface HintSelection {
  selectedHint: Hint | null;
  selectHint(hint: Hint): void;
  clearSelection(): void;
  /** Moves by `step`, and wraps around at either end. */
  moveSelection(step: 1 | -1): void;
  /** Moves to the next hint as soon as the selected one is removed, and back if it is restored. */
  advanceOnRemoval(): void;
  /** Selects the hint that was last cleared or, if it is gone, its successor. */
  resumeSelection(): void;
}

/**
 * One hint, or the first hint outside `precedingIds`. A replacement changes the ids of later hints,
 * and one action can remove several hints, so neither an id nor an index identifies a successor.
 */
type Target = { hintId: string } | { precedingIds: ReadonlySet<string> };

function matchesTarget(hint: Hint, target: Target): boolean {
  const hintId = getHintId(hint);
  return 'hintId' in target ? hintId === target.hintId : !target.precedingIds.has(hintId);
}

export function useHintSelection(hints: readonly Hint[]): HintSelection {
  const [target, setTarget] = useState<Target | null>(null);
  const [resumeIndex, setResumeIndex] = useState(0);
  const selectedIndex = target ? hints.findIndex((hint) => matchesTarget(hint, target)) : -1;
  // Otherwise a hint that was filtered out or edited away would reopen when it reappears.
  if (target !== null && selectedIndex === -1) {
    setTarget(null);
    setResumeIndex(0);
  }

  function selectHint(hint: Hint): void {
    setTarget({ hintId: getHintId(hint) });
  }

  function selectIndex(index: number): void {
    const hint = hints.at(index % hints.length);
    if (hint) selectHint(hint);
  }

  function clearSelection(): void {
    if (selectedIndex !== -1) setResumeIndex(selectedIndex);
    setTarget(null);
  }

  return {
    selectedHint: hints[selectedIndex] ?? null,
    selectHint,
    clearSelection,
    moveSelection: (step) => selectIndex(selectedIndex + step),
    advanceOnRemoval: () =>
      setTarget({ precedingIds: new Set(hints.slice(0, selectedIndex).map(getHintId)) }),
    resumeSelection: () => selectIndex(resumeIndex),
  };
}
