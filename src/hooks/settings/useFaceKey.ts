import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';

import { getFaceKeyStatus, resetFaceKey } from '@/services/face/faceKey';

export function useFaceKeyStatus() {
  const services = useServices();
  return useScreenQuery({
    queryFn: () => getFaceKeyStatus(services),
    queryKey: ['faceKeyStatus'],
  });
}

export function useResetFaceKey() {
  const services = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: () => resetFaceKey(services),
  });
}
