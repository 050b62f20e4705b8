/** Decodes `bytes` as strict UTF-8 without its BOM. Returns `null` for any invalid sequence. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
