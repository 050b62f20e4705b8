export interface PickedFile {
  fileName: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves with `null` when the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
}
