import { readFileSync } from 'node:fs';
import { en } from 'zod/locales';
import * as z from 'zod/mini';

import { drillSchema, type Drill } from '@/domain/drills/drill';
import type { DrillTechnique } from '@/domain/drills/drill-technique';

interface DrillFile {
  technique: DrillTechnique;
  /** The rows that match the schema. */
  drills: Drill[];
  errors: string[];
}

/** Reads the file of `technique` alone, so that a syntax error in another file has no effect. */
export function loadDrillFile(technique: DrillTechnique): DrillFile {
  const filePath = `content/drills/${technique}.json`;
  let rows: unknown[];
  try {
    rows = z.array(z.unknown()).parse(JSON.parse(readFileSync(filePath, 'utf8')));
  } catch (error) {
    return { technique, drills: [], errors: [`${filePath}: ${String(error)}`] };
  }

  const results = rows.map((row) => drillSchema.safeParse(row, { error: en().localeError }));
  return {
    technique,
    drills: results.flatMap((result) => result.data ?? []),
    errors: results.flatMap((result, index) =>
      (result.error?.issues ?? []).map(
        ({ path, message }) => `${filePath}: drill ${index + 1}: ${path.join('.')}: ${message}`,
      ),
    ),
  };
}
