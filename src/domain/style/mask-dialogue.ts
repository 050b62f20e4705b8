/** An unclosed straight quote may be an inch mark, so only the other marks run to the line end. */
const DIALOGUE = /“[^”"]*[”"]?|"[^"”]*["”]|「[^」]*」?|『[^』]*』?/g;
const ZERO_WIDTH_SPACE = '\u200B';

/**
 * Overwrites the quoted dialogue of `line` with zero-width spaces. Indexes stay valid, no pattern
 * matches the masked part, and `countCharacters` does not count it.
 */
export function maskDialogue(line: string): string {
  return line.replace(DIALOGUE, (dialogue) => ZERO_WIDTH_SPACE.repeat(dialogue.length));
}
