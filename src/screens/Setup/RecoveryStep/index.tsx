import type { StepProps } from '../steps';

import { RecoveryCodeLayout } from '@/components/templates';

import { formatStepTitle } from '../steps';

export function RecoveryStep({ draft, route }: StepProps) {
  return (
    <RecoveryCodeLayout
      code={draft.recoveryCode}
      isCopyable
      mutation={draft.mutation}
      onConfirm={draft.finishPersonalSetup}
      title={formatStepTitle(route.name, draft.mode)}
    />
  );
}
