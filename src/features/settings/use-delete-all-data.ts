import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DEFAULT_SETTINGS, resolveLanguage } from '@/domain/settings';
import { createI18n } from '@/i18n/create-i18n';
import { useServices } from '@/providers/services-context';
import { type Action, useAction } from '@/providers/use-action';
import { deleteAllData } from '@/services/settings/delete-all-data';
import { useShowToast } from '@/ui/toast';

/** Deletes all data, clears it from the query cache and returns to Write home. */
export function useDeleteAllData(): Action<void> {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useAction(
    async () => {
      const outcome = await deleteAllData(services);
      // The write refreshes active queries. Inactive ones would keep the deleted text until reused.
      await queryClient.resetQueries({ type: 'inactive' });
      router.dismissTo('/');
      // The language setting was reset too, so `t` may now be in the wrong language.
      const language = resolveLanguage(DEFAULT_SETTINGS.language, services.getDeviceLanguageCode());
      showToast({ message: createI18n(language).t(`settings.deleteAll.${outcome}`) });
    },
    { errorMessage: t('settings.deleteAll.failed') },
  );
}
