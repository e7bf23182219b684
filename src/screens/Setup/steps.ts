import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DeviceMode } from '@/domain/settings/types';
import type { SetupDraft } from '@/hooks/setup/useSetupDraft';

const KIOSK_STEPS = ['Mode', 'Details', 'AdminPin'] as const;
const PERSONAL_STEPS = [
  ...KIOSK_STEPS,
  'PunchPin',
  'Face',
  'Recovery',
] as const;

type StepName = (typeof PERSONAL_STEPS)[number];

export type StepRoutes = Record<StepName, undefined>;

export interface StepProps extends NativeStackScreenProps<
  StepRoutes,
  StepName
> {
  draft: SetupDraft;
}

/** Returns `Step 2 of 3`. */
export function formatStepTitle(stepName: StepName, mode: DeviceMode): string {
  const steps: readonly StepName[] =
    mode === 'kiosk' ? KIOSK_STEPS : PERSONAL_STEPS;
  return `Step ${steps.indexOf(stepName) + 1} of ${steps.length}`;
}
