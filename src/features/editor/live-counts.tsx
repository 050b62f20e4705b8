import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  countCharacters,
  countCharactersWithoutSpaces,
  countManuscriptPages,
} from '@/domain/text/count-characters';
import type { PieceSession } from '@/services/pieces/piece-session';
import { Text } from '@/ui/text';

export function LiveCounts({ session }: { session: PieceSession }): ReactNode {
  const { t } = useTranslation();
  const [slots, setSlots] = useState(() => session.store.getState().content.slots);
  // A transition counts the text after the keystroke has been handled, and not during it.
  useEffect(
    () => session.store.subscribe(({ content }) => startTransition(() => setSlots(content.slots))),
    [session],
  );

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
