import type { Employee } from '@/domain/employees/types';

import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { useRemoveFace } from '@/hooks/employees/useEmployeeMutations';

import { Button, LinkButton, Typography } from '@/components/atoms';
import { ButtonRow, ErrorNotice, Notice } from '@/components/molecules';
import { ModalSheet, showSuccessBanner } from '@/components/organisms';

interface FaceSheetProps {
  employee: Employee;
  onClose: () => void;
  onEnrol: () => void;
}

/** Both steps use one `ModalSheet`, because iOS cannot present a modal while another is dismissing. */
export function FaceSheet({ employee, onClose, onEnrol }: FaceSheetProps) {
  const removeMutation = useRemoveFace(employee.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function finishRemoval() {
    onClose();
    showSuccessBanner('Face removed');
  }

  return isConfirming ? (
    <ModalSheet onClose={onClose} title="Remove this face?">
      <Typography tone="mutedText">
        {employee.name} won’t be recognised until you enrol them again. Their
        punches, card and PIN aren’t affected.
      </Typography>
      <ErrorNotice error={removeMutation.error} />
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} variant="secondary" />
        <Button
          isBusy={removeMutation.isPending}
          label="Remove"
          onPress={() =>
            removeMutation.mutate(undefined, { onSuccess: finishRemoval })
          }
          variant="danger"
        />
      </ButtonRow>
    </ModalSheet>
  ) : (
    <ModalSheet onClose={onClose} title="Face">
      <Typography tone="mutedText">
        Enrol again if {employee.name} is often not recognised, for example with
        new glasses or a beard.
      </Typography>
      <Notice
        icon={ShieldCheck}
        message="Face data is encrypted on this device. No photo is stored."
        tone="success"
      />
      <Button icon={ScanFace} label="Enrol again" onPress={onEnrol} />
      <LinkButton
        label="Remove face"
        onPress={() => setIsConfirming(true)}
        tone="danger"
      />
    </ModalSheet>
  );
}
