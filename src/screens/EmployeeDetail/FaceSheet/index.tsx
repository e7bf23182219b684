import type { Employee } from '@/domain/employees/types';

import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { useRemoveFace } from '@/hooks/employees/useEmployeeMutations';

import { Button, LinkButton, Typography } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import {
  ConfirmDialog,
  ModalSheet,
  showSuccessBanner,
} from '@/components/organisms';

interface FaceSheetProps {
  employee: Employee;
  onClose: () => void;
  onEnrol: () => void;
}

export function FaceSheet({ employee, onClose, onEnrol }: FaceSheetProps) {
  const removeMutation = useRemoveFace(employee.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function finishRemoval() {
    onClose();
    showSuccessBanner('Face removed');
  }

  return isConfirming ? (
    <ConfirmDialog
      confirmLabel="Remove"
      isDestructive
      message={`${employee.name} won’t be recognised until you enrol them again. Their punches, card and PIN aren’t affected.`}
      mutation={removeMutation}
      onCancel={onClose}
      onConfirm={() =>
        removeMutation.mutate(undefined, { onSuccess: finishRemoval })
      }
      title="Remove this face?"
    />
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
