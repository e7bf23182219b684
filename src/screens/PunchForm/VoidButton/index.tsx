import type { Punch } from '@/domain/attendance/types';

import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';

import { useVoidPunch } from '@/hooks/attendance/usePunchCorrections';

import { Button } from '@/components/atoms';
import { ReasonDialog } from '@/components/organisms/attendance/ReasonDialog';

import { formatPunchTime } from '@/domain/attendance/formatPunchTime';

export function VoidButton({
  onVoided,
  punch,
}: {
  onVoided: () => void;
  punch: Punch;
}) {
  const voidMutation = useVoidPunch(punch.id);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        icon={Ban}
        label="Void"
        onPress={() => setIsConfirming(true)}
        variant="secondary"
      />
      {isConfirming && !voidMutation.isSuccess && (
        <ReasonDialog
          confirmLabel="Void punch"
          isDestructive
          message={`The clock-${punch.type} at ${formatPunchTime(punch)} will stop counting towards hours. It stays in the log, marked as voided.`}
          mutation={voidMutation}
          onCancel={() => setIsConfirming(false)}
          onConfirm={(reason) =>
            voidMutation.mutate(reason, { onSuccess: onVoided })
          }
          suggestions={['Punched twice', 'Punched by mistake']}
          title="Void this punch?"
        />
      )}
    </>
  );
}
