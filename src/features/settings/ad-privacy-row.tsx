import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/providers/services-context';
import { useAction } from '@/providers/use-action';

import { DisclosureRow } from './disclosure-row';

/** Shown only in regions that require a way to change ad consent. */
export function AdPrivacyRow(): ReactNode {
  const { t } = useTranslation();
  const { adStartup } = useServices();
  const isRequired = useStore(adStartup.store, (state) => state.isPrivacyOptionsRequired);
  const showOptions = useAction(() => adStartup.showPrivacyOptions(), {
    errorMessage: t('purchase.privacyOptionsFailed'),
  });

  useEffect(() => {
    void adStartup.loadPrivacyOptions();
  }, [adStartup]);

  if (!isRequired) return null;
  return (
    <DisclosureRow
      icon={SlidersHorizontal}
      label={t('purchase.privacyOptions')}
      disabled={showOptions.isPending}
      onPress={() => showOptions.run()}
    />
  );
}
