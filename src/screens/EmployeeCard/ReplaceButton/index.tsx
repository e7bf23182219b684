import { useState } from 'react';

import { useReplaceQrCard } from '@/hooks/employees/useEmployeeMutations';

import { Button } from '@/components/atoms';
import { ConfirmDialog, showSuccessBanner } from '@/components/organisms';

export function ReplaceButton({ employeeId }: { employeeId: string }) {
  const replaceMutation = useReplaceQrCard(employeeId);
  const [isConfirming, setIsConfirming] = useState(false);

  function finishReplacement() {
    setIsConfirming(false);
    showSuccessBanner('Card replaced');
  }

  return (
    <>
      <Button
        label="Replace"
        onPress={() => setIsConfirming(true)}
        variant="secondary"
      />
      {isConfirming && (
        <ConfirmDialog
          confirmLabel="Replace card"
          isDestructive
          message="Every printed or shared copy stops working at once. You’ll get a new card to hand out."
          mutation={replaceMutation}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() =>
            replaceMutation.mutate(undefined, { onSuccess: finishReplacement })
          }
          title="Replace this card?"
        />
      )}
    </>
  );
}
