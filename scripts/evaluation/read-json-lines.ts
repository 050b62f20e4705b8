import { readFileSync } from 'node:fs';

import type * as z from 'zod/mini';

/** Reads the JSON Lines file at `filePath` and validates each row against `rowSchema`. */
export function readJsonLines<Row>(filePath: string, rowSchema: z.ZodMiniType<Row>): Row[] {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .flatMap((line, lineIndex) => {
      if (line.trim() === '') return [];
      try {
        return [rowSchema.parse(JSON.parse(line))];
      } catch (cause) {
        throw new Error(`${filePath}:${lineIndex + 1} is not a valid row: ${String(cause)}`);
      }
    });
}
