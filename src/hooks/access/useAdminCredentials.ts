import type { AppServices } from '@/services/appServices';

import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';

import {
  changeAdminPin,
  hasRecoveryCode,
  resetAdminPin,
  saveRecoveryCode,
  verifyRecoveryCode,
} from '@/services/access/adminCredentials';

const QUERY_KEY = ['hasRecoveryCode'];

function useSecretMutation<Result>(
  submitSecret: (services: AppServices, secret: string) => Promise<Result>,
) {
  const services = useServices();
  return useMutation({
    meta: { hasInlineError: true, invalidatedKeys: [QUERY_KEY] },
    mutationFn: (secret: string) => submitSecret(services, secret),
  });
}

export function useHasRecoveryCode() {
  const services = useServices();
  return useScreenQuery({
    queryFn: () => hasRecoveryCode(services),
    queryKey: QUERY_KEY,
  });
}

export function useChangeAdminPin() {
  return useSecretMutation(changeAdminPin);
}

export function useResetAdminPin() {
  return useSecretMutation(resetAdminPin);
}

export function useSaveRecoveryCode() {
  return useSecretMutation(saveRecoveryCode);
}

export function useVerifyRecoveryCode() {
  return useSecretMutation(verifyRecoveryCode);
}
