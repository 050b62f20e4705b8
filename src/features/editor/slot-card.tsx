import Check from 'lucide-react-native/icons/check';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, View } from 'react-native';
import { useStore } from 'zustand';

import { getSkeletonSlot } from '@/catalog/skeletons';
import { getSlotText } from '@/domain/drafts/piece-content';
import { getSlotKeys, type SlotKey } from '@/domain/skeleton';
import { isBlank } from '@/domain/text/blank-text';
import { useLanguage } from '@/providers/use-language';
import type { PieceSession } from '@/services/pieces/piece-session';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text, TextSpan } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme-context';
import { Touchable } from '@/ui/touchable';

import type { SectionedInputHandle } from './sectioned-input';
import { SlotInput } from './slot-input';

const MIN_INPUT_HEIGHT = 62;
const MIN_SINGLE_INPUT_HEIGHT = 260;

interface SlotCardProps {
  inputRef: Ref<SectionedInputHandle>;
  session: PieceSession;
  slotKey: SlotKey;
  isActive: boolean;
  onFocus: () => void;
  onLayout: (layout: LayoutRectangle) => void;
  onShowExample: () => void;
  onShowOpenings: () => void;
}

export function SlotCard({
  inputRef,
  session,
  slotKey,
  isActive,
  onFocus,
  onLayout,
  onShowExample,
  onShowOpenings,
}: SlotCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, guide } = getSkeletonSlot(slotKey, useLanguage());
  const isFilled = useStore(
    session.store,
    ({ content }) => !isBlank(getSlotText(content.slots, slotKey)),
  );
  const slotKeys = getSlotKeys(session.piece.genre);
  const isOnlySlot = slotKeys.length === 1;
  const showsCheck = isFilled && !isActive;

  return (
    <Card
      onLayout={(event) => onLayout(event.nativeEvent.layout)}
      style={[styles.card, isActive && styles.activeCard]}
    >
      <View style={styles.header}>
        <View style={styles.heading}>
          {showsCheck && <Icon icon={Check} size={16} color="success" />}
          {!showsCheck && !isOnlySlot && (
            <Text aria-hidden variant="captionStrong" color={isActive ? 'accent' : 'textSecondary'}>
              {slotKeys.indexOf(slotKey) + 1}
            </Text>
          )}
          <Text
            role="heading"
            variant="captionStrong"
            color={isActive ? 'accent' : 'textSecondary'}
          >
            {label}
          </Text>
        </View>
        <Touchable onPress={onShowOpenings} style={styles.action}>
          <Icon icon={Quote} size={13} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t('editor.openings.title')}
          </Text>
        </Touchable>
      </View>
      <Touchable
        accessibilityHint={t('editor.example.title')}
        onPress={onShowExample}
        style={styles.guide}
      >
        <Text variant="caption" color="textSecondary">
          <TextSpan>{session.piece.guide ?? guide}</TextSpan>{' '}
          <Text variant="captionStrong" color="accent">
            {t('editor.showExample')}
          </Text>
        </Text>
      </Touchable>
      <SlotInput
        ref={inputRef}
        session={session}
        slotKey={slotKey}
        label={label}
        minHeight={isOnlySlot ? MIN_SINGLE_INPUT_HEIGHT : MIN_INPUT_HEIGHT}
        onFocus={onFocus}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingTop: 2 },
  activeCard: { borderColor: colors.accent },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  heading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 8 },
  action: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 4 },
  guide: { marginTop: -4, paddingBottom: 8 },
}));
