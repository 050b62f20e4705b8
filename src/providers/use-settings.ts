import { useQuery } from '@tanstack/react-query';

import type { Settings } from '@/domain/settings';
import { changeSettings } from '@/services/settings/change-settings';
import { getSettings } from '@/storage/settings-repository';

import { useServices } from './services-context';
import { useAction } from './use-action';

export function useSettings(): Settings {
  const { database, initialSettings } = useServices();
  const { data } = useQuery({ queryKey: ['settings'], queryFn: () => database.read(getSettings) });
  return data ?? initialSettings;
}

export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const services = useServices();
  return useAction((changes: Partial<Settings>) => changeSettings(services, changes), {
    allowsOverlap: true,
  }).run;
}
