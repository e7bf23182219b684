import type { Employee } from '@/domain/employees/types';

import { useEnrolFace } from '@/hooks/face/useEnrolFace';
import { useFaceKeyStatus } from '@/hooks/settings/useFaceKey';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { showSuccessBanner } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { FaceEnrolmentFlow } from '../FaceEnrolmentFlow';
import { FaceKeyMessage } from '../FaceKeyMessage';

interface EmployeeEnrolmentProps {
  employee: Employee;
  /** Called when the face is stored, and when the enrolment is cancelled. */
  onClose: () => void;
  onSkip?: () => void;
}

/** Enrols the face of an existing employee. */
export function EmployeeEnrolment({
  employee,
  onClose,
  onSkip,
}: EmployeeEnrolmentProps) {
  const { mutateAsync: enrolFace } = useEnrolFace(employee.id);
  const { data: keyStatus } = useFaceKeyStatus();
  const navigation = useAppNavigation();

  function handleSuccess() {
    showSuccessBanner(`Face enrolled for ${employee.name}`);
    onClose();
  }

  if (keyStatus === 'missing' || keyStatus === 'unreadable') {
    return (
      <ScreenLayout onBack={onClose} title={`Enrol ${employee.name}`}>
        <FaceKeyMessage
          onOpenSettings={() => navigation.navigate('FaceSettings')}
        />
      </ScreenLayout>
    );
  }
  return (
    <FaceEnrolmentFlow
      name={employee.name}
      onCancel={onClose}
      onCaptured={(capture) => enrolFace(capture, { onSuccess: handleSuccess })}
      onSkip={onSkip}
    />
  );
}
