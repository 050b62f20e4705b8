import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SlotText } from '@/domain/drafts/piece-content';
import {
  countCharacters,
  countCharactersWithoutSpaces,
  countManuscriptPages,
} from '@/domain/text/count-characters';
import type { PieceSession } from '@/services/pieces/piece-session';
import { Text } from '@/ui/text';

const REFRESH_DELAY_MS = 200;

/** Follows the session's text from a timer, so that counting never delays a keystroke's frame. */
function useThrottledSlots({ store }: PieceSession): SlotText[] {
  const [slots, setSlots] = useState(() => store.getState().content.slots);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
      if (timer !== undefined) return;
      timer = setTimeout(() => {
        timer = undefined;
        setSlots(store.getState().content.slots);
      }, REFRESH_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);

  return slots;
}

export function LiveCounts({ session }: { session: PieceSession }): ReactNode {
  const { t } = useTranslation();
  const slots = useThrottledSlots(session);
  const text = slots.map((slot) => slot.text).join('\n');
  const characterCount = countCharacters(text);
  const characters = t('editor.bar.characters', { characterCount });
  const pages = t('common.manuscriptPages', { pageCount: countManuscriptPages(characterCount) });
  const withoutSpaces = t('editor.bar.withoutSpaces', {
    characterCount: countCharactersWithoutSpaces(text),
  });

  return (
    <Text
      variant="caption"
      scale={0.9}
      color="textSecondary"
      align="right"
      adjustsFontSizeToFit
      numberOfLines={2}
      maxFontSizeMultiplier={1.1}
      style={styles.counts}
    >
      {`${characters} · ${pages}\n${withoutSpaces}`}
    </Text>
  );
}

const styles = StyleSheet.create({ counts: { flex: 1 } });
