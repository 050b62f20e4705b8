import * as z from 'zod/mini';

import { drillSchema, type Drill } from '@/domain/drills/drill';

import activeVoice from '../../content/drills/active-voice.json';
import compression from '../../content/drills/compression.json';
import hedges from '../../content/drills/hedges.json';
import plainWords from '../../content/drills/plain-words.json';
import redundancy from '../../content/drills/redundancy.json';
import splitting from '../../content/drills/splitting.json';
import translationese from '../../content/drills/translationese.json';
import verbs from '../../content/drills/verbs.json';

let drills: readonly Drill[] | undefined;

/** Returns all drills in technique order, each technique from easy to hard. */
export function getDrills(): readonly Drill[] {
  drills ??= z
    .array(drillSchema)
    .parse(
      [
        redundancy,
        translationese,
        activeVoice,
        compression,
        splitting,
        plainWords,
        hedges,
        verbs,
      ].flat(),
    );
  return drills;
}
