import { createTaskQueue } from '@/domain/create-task-queue';

const DEBOUNCE_MS = 1000;
/** Below 5 s by a margin for the write itself, so that a termination loses at most 5 s of typing. */
const MAX_WAIT_MS = 4500;
const RETRY_DELAY_MS = 15_000;

export type SaveStatus = 'saved' | 'saving' | 'failed';

export interface Autosave {
  /** Records a change and schedules its save. */
  markDirty(): void;
  /** Saves every change so far without a timer. Rejects when the save fails. */
  flush(): Promise<void>;
  /** Drops the unsaved changes. */
  cancel(): void;
}

/** Schedules `save`, one call at a time. `save` must store the state that is current when it runs. */
export function createAutosave(
  save: () => Promise<void>,
  onStatusChange: (status: SaveStatus) => void,
): Autosave {
  let isDirty = false;
  let hasFailed = false;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let maxWaitTimer: ReturnType<typeof setTimeout> | undefined;
  const enqueueTask = createTaskQueue();

  function clearTimers(): void {
    clearTimeout(debounceTimer);
    clearTimeout(maxWaitTimer);
    debounceTimer = undefined;
    maxWaitTimer = undefined;
  }

  async function saveIfDirty(): Promise<void> {
    if (!isDirty) return;
    isDirty = false;
    clearTimers();
    try {
      await save();
    } catch (error) {
      isDirty = true;
      hasFailed = true;
      debounceTimer ??= setTimeout(flush, RETRY_DELAY_MS);
      onStatusChange('failed');
      throw error;
    }
    hasFailed = false;
    onStatusChange(isDirty ? 'saving' : 'saved');
  }

  function flush(): Promise<void> {
    return enqueueTask(saveIfDirty);
  }

  return {
    flush,
    markDirty() {
      isDirty = true;
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(flush, DEBOUNCE_MS);
      maxWaitTimer ??= setTimeout(flush, MAX_WAIT_MS);
      if (!hasFailed) onStatusChange('saving');
    },
    cancel() {
      isDirty = false;
      clearTimers();
    },
  };
}
