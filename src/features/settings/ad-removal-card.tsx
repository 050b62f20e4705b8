import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/providers/services-context';
import { useSettings } from '@/providers/use-settings';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Seal } from '@/ui/seal';
import { Text } from '@/ui/text';

import { PurchaseStatusNotice } from './purchase-status-notice';

export function AdRemovalCard(): ReactNode {
  const { t } = useTranslation();
  const { adRemoval } = useServices();
  const { adFree } = useSettings();
  const { status, price } = useStore(adRemoval.store);
  const isBusy = status === 'buying' || status === 'restoring';
  const isAlreadyPaid = status === 'saveFailed';
  const variant = adFree ? 'owned' : 'offer';

  useEffect(() => {
    void adRemoval.loadPrice();
    return () => adRemoval.clearOutcome();
  }, [adRemoval]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {adFree && <Seal text="감사" size={48} />}
        <View style={styles.headerText}>
          <Text variant="label">{t(`purchase.${variant}.title`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`purchase.${variant}.description`)}
          </Text>
        </View>
      </View>
      {status !== 'idle' && <PurchaseStatusNotice status={status} />}
      {!adFree && (
        <View style={styles.actions}>
          {/* Enabled while a purchase is pending, because iOS never reports a declined request. */}
          {!isAlreadyPaid && (
            <Button
              label={price === null ? t('purchase.buy') : t('purchase.buyAtPrice', { price })}
              isBusy={status === 'buying'}
              disabled={isBusy}
              onPress={() => void adRemoval.buyProduct()}
            />
          )}
          <Button
            variant={isAlreadyPaid ? 'primary' : 'secondary'}
            label={t('purchase.restore')}
            isBusy={status === 'restoring'}
            disabled={isBusy}
            onPress={() => void adRemoval.restorePurchase()}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16, marginVertical: 4 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  headerText: { flex: 1, gap: 2 },
  actions: { gap: 8 },
});
