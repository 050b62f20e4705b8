import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
  const pageCount = countManuscriptPages(characterCount);
  const withoutSpaces = t('editor.bar.withoutSpaces', {
    characterCount: countCharactersWithoutSpaces(text),
  });

  return (
    <View accessible style={styles.counts}>
      <View style={styles.row}>
        <CountText label={t('editor.bar.characters', { characterCount })} />
        <CountText label={t('common.manuscriptPages', { pageCount })} />
      </View>
      <CountText label={withoutSpaces} />
    </View>
  );
}

function CountText({ label }: { label: string }): ReactNode {
  return (
    <Text
      variant="caption"
      scale={0.85}
      color="textSecondary"
      align="right"
      adjustsFontSizeToFit
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      style={styles.count}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  counts: { flex: 1 },
  // On a narrow phone the counts wrap to three lines, which must fit the bar.
  count: { lineHeight: 13 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 8 },
});
