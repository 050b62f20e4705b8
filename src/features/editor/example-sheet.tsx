import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSkeletonSlot } from '@/catalog/skeletons';
import type { Genre } from '@/domain/genre';
import { getSlotKeys, type SlotKey } from '@/domain/skeleton';
import { useLanguage } from '@/providers/use-language';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface ExampleSheetProps {
  genre: Genre;
  slotKey: SlotKey;
  onClose: () => void;
}

/** The tip and example for one slot, which expands to the genre's whole example piece. */
export function ExampleSheet({ genre, slotKey, onClose }: ExampleSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [shownSlotKeys, setShownSlotKeys] = useState<readonly SlotKey[]>([slotKey]);
  const { label, tip } = getSkeletonSlot(slotKey, language);
  const slotKeys = getSlotKeys(genre);
  const footer =
    shownSlotKeys.length < slotKeys.length ? (
      <Button
        variant="secondary"
        label={t('editor.example.showWhole')}
        onPress={() => setShownSlotKeys(slotKeys)}
      />
    ) : undefined;

  return (
    <Sheet title={label} footer={footer} onClose={onClose}>
      <Text color="textSecondary">{tip}</Text>
      <Card variant="inset" style={styles.examples}>
        {shownSlotKeys.map((shownSlotKey) => {
          const slot = getSkeletonSlot(shownSlotKey, language);
          return (
            <View key={shownSlotKey} style={styles.example}>
              <Text
                variant="captionStrong"
                color={shownSlotKey === slotKey ? 'accent' : 'textSecondary'}
              >
                {shownSlotKeys.length === 1 ? t('editor.showExample') : slot.label}
              </Text>
              <Text variant="manuscript">{slot.example}</Text>
            </View>
          );
        })}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ examples: { gap: 16, marginTop: 16 }, example: { gap: 4 } });
