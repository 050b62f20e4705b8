import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

const STATUS_TONES = {
  buying: 'info',
  restoring: 'info',
  pending: 'info',
  purchased: 'success',
  restored: 'success',
  notFound: 'info',
  unreachable: 'error',
  unavailable: 'error',
  refused: 'error',
  saveFailed: 'error',
} as const;

/** The state of a purchase or a restore, and what comes next. */
export function PurchaseStatusNotice({ status }: { status: keyof typeof STATUS_TONES }): ReactNode {
  const { t } = useTranslation();
  const tone = STATUS_TONES[status];
  const message = t(`purchase.status.${status}`);

  useEffect(() => {
    // `Notice` announces the other tones.
    if (tone === 'info') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);

  return (
    <View style={styles.status}>
      <Notice tone={tone} message={message} />
      <Text variant="caption" color="textSecondary">
        {t(`purchase.advice.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: 8 } });
