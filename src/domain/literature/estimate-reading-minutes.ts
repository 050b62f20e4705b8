const CHARACTERS_PER_MINUTE = 500;

export function estimateReadingMinutes(characterCount: number): number {
  return Math.max(1, Math.round(characterCount / CHARACTERS_PER_MINUTE));
}
