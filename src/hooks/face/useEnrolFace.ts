import type { FaceCapture } from '@/services/face/enrolFace';

import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';

import { enrolFace } from '@/services/face/enrolFace';

export function useEnrolFace(employeeId: string) {
  const services = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (capture: FaceCapture) =>
      enrolFace(services, employeeId, capture),
  });
}
