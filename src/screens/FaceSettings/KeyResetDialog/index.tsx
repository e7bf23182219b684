import { useResetFaceKey } from '@/hooks/settings/useFaceKey';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ConfirmDialog } from '@/components/organisms';

export function KeyResetDialog({ onClose }: { onClose: () => void }) {
  const navigation = useAppNavigation();
  const mutation = useResetFaceKey();

  function openEnrolment() {
    onClose();
    navigation.navigate('TeamEnrolment');
  }

  return (
    <ConfirmDialog
      confirmLabel="Erase faces"
      isDestructive
      message="This erases every enrolled face, and everyone has to enrol again. Employees, punches, leave, PINs and QR cards stay as they are."
      mutation={mutation}
      onCancel={onClose}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: openEnrolment })}
      title="Reset the face key?"
    />
  );
}
