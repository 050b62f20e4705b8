import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getHintId, type Hint } from '@/domain/revise/hint';
import { getDrillSessionRoute } from '@/providers/routes';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { InlineSheet, Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { MAX_BAR_FONT_SCALE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { HintDetails } from './hint-details';
import { ReplacementButton } from './replacement-button';
import type { HintActions } from './use-hint-actions';

/** Constant across hints, so that the previous and next buttons stay under the finger. */
const SHEET_HEIGHT = 412;

interface HintSheetProps {
  hint: Hint;
  actions: HintActions;
  /** A modal sheet hides the screen behind it from screen readers. */
  isModal: boolean;
  hasOtherHints: boolean;
  onMove: (step: 1 | -1) => void;
  /** Receives the chosen action, which removes the hint. */
  onResolve: (removeHint: () => void) => void;
  onEdit: () => void;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

export function HintSheet({
  hint,
  actions,
  isModal,
  hasOtherHints,
  onMove,
  onResolve,
  onEdit,
  onClose,
  onHeightChange,
}: HintSheetProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const SheetComponent = isModal ? Sheet : InlineSheet;
  const { rule } = hint;
  const announcement = `${hint.paragraph.text.slice(hint.start, hint.end)}, ${rule.explanation}`;

  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  const footer = (
    <>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={t('revise.hint.dismiss')}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          onPress={() => onResolve(() => actions.dismissHint(hint))}
          style={styles.fill}
        />
        <Button
          label={t('revise.hint.edit')}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          onPress={() => closeAndRun(onEdit)}
          style={styles.fill}
        />
      </View>
      <View style={styles.links}>
        <FooterLink
          label={t('revise.hint.disableRule')}
          onPress={() => onResolve(() => actions.disableRule(rule.id))}
        />
        <FooterLink
          label={t('revise.hint.practice')}
          hasChevron
          onPress={() => closeAndRun(() => router.navigate(getDrillSessionRoute(rule.technique)))}
        />
      </View>
    </>
  );

  return (
    <SheetComponent
      height={SHEET_HEIGHT * Math.max(fontScale, 1)}
      contentKey={getHintId(hint)}
      footer={footer}
      onClose={onClose}
      onHeightChange={onHeightChange}
    >
      <View style={styles.header}>
        <View style={styles.fill}>
          <Text variant="captionStrong" color={hint.category} style={styles.category}>
            {t(`common.styleCategory.${hint.category}`)}
          </Text>
          <Text role="heading" variant="heading">
            {rule.title}
          </Text>
        </View>
        <IconButton
          icon={ChevronLeft}
          label={t('revise.hint.previous')}
          color="textSecondary"
          disabled={!hasOtherHints}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon={ChevronRight}
          label={t('revise.hint.next')}
          color="textSecondary"
          disabled={!hasOtherHints}
          onPress={() => onMove(1)}
        />
      </View>
      <View style={styles.body}>
        <ReplacementButton
          hint={hint}
          onReplace={(replacement) => onResolve(() => actions.replaceText(hint, replacement))}
        />
        <HintDetails hint={hint} />
      </View>
    </SheetComponent>
  );
}

interface FooterLinkProps {
  label: string;
  hasChevron?: boolean;
  onPress: () => void;
}

function FooterLink({ label, hasChevron = false, onPress }: FooterLinkProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.linkLabel}
      >
        {label}
      </Text>
      {hasChevron && <Icon icon={ChevronRight} size={14} color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -12 },
  category: { marginBottom: 4 },
  body: { gap: 4, paddingTop: 4 },
  buttons: { flexDirection: 'row', gap: 8 },
  links: { flexDirection: 'row', gap: 8, marginTop: -2, marginBottom: -8 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  linkLabel: { flexShrink: 1 },
});
