export interface TextFile {
  /** A sanitised name with its extension. */
  fileName: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  /**
   * Writes `file` to the cache as UTF-8 and opens the share sheet. Rejects when the write fails.
   * Resolves in the same way whether the sheet was used or dismissed.
   */
  shareFile(file: TextFile): Promise<void>;
  /** Asks for a directory and writes `file` there as UTF-8. */
  saveFile(file: TextFile): Promise<'saved' | 'cancelled'>;
  shareText(text: string): Promise<void>;
  /** Deletes every exported or picked file from the cache. */
  deleteCachedFiles(): Promise<void>;
}
