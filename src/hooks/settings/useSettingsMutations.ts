import type { Settings } from '@/domain/settings/types';

import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';

import { updateSettings } from '@/data/settingsRepository';
import { changeMode } from '@/services/settings/changeMode';

type Preferences = Pick<
  Settings,
  'livenessLevel' | 'matchThreshold' | 'theme' | 'workplaceName'
>;

export function useUpdateSettings() {
  const { database } = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (changes: Partial<Preferences>) =>
      updateSettings(database, changes),
  });
}

export function useChangeMode() {
  const services = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (ownerEmployeeId: string | null) =>
      changeMode(services, ownerEmployeeId),
  });
}
