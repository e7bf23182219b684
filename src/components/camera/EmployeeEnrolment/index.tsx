import type { Employee } from '@/domain/employees/types';

import { useEnrolFace } from '@/hooks/face/useEnrolFace';

import { showSuccessBanner } from '@/components/organisms';

import { FaceEnrolmentFlow } from '../FaceEnrolmentFlow';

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

  function handleSuccess() {
    showSuccessBanner(`Face enrolled for ${employee.name}`);
    onClose();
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
