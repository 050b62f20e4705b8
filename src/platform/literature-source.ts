import type { LiteraryText, LiteraryTextMetadata } from '@/domain/literature/literary-text';

/** The literary texts that an entry point bundles. */
export interface LiteratureSource {
  /** Returns the metadata of every text, as the same array on every call. Loads no body. */
  listTexts(): readonly LiteraryTextMetadata[];
  /** Loads one text with its body. Returns `undefined` for an unknown `textId`. */
  loadText(textId: string): LiteraryText | undefined;
}
