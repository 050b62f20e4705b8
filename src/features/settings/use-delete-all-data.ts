import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { DEFAULT_SETTINGS, resolveLanguage } from '@/domain/settings';
import { createI18n } from '@/i18n/create-i18n';
import { useServices } from '@/providers/services-context';
import { deleteAllData, type DeleteAllOutcome } from '@/services/settings/delete-all-data';
import { useShowToast } from '@/ui/toast';

/** Deletes all data, clears it from the query cache and returns to Write home. */
export function useDeleteAllData(): UseMutationResult<DeleteAllOutcome, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: () => deleteAllData(services),
    async onSuccess(outcome) {
      // The write refreshes active queries. Inactive ones would keep the deleted text until reused.
      await queryClient.resetQueries({ type: 'inactive' });
      router.dismissTo('/');
      // The language setting was reset too, so the screen's `t` may be in the wrong language.
      const language = resolveLanguage(DEFAULT_SETTINGS.language, services.getDeviceLanguageCode());
      showToast({ message: createI18n(language).t(`settings.deleteAll.${outcome}`) });
    },
  });
}
