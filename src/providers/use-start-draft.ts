import { router } from 'expo-router';

import { createDraft, type NewDraft } from '@/services/pieces/create-draft';

import { getEditorRoute } from './routes';
import { useServices } from './services-context';
import { useAction } from './use-action';

/** Returns a function that creates a draft and opens it in the Editor. */
export function useStartDraft(): (draft: NewDraft) => void {
  const services = useServices();
  return useAction(async (draft: NewDraft) =>
    router.push(getEditorRoute(await createDraft(services, draft))),
  ).run;
}
