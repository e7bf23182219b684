import type { LeaveRequest } from '@/domain/leave/leaveRequest';
import type { GrantFields } from '@/domain/leave/schemas';

import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';

import { insertLeaveGrant } from '@/data/leaveGrantRepository';
import { setGrantListExpanded } from '@/data/uiStateRepository';
import {
  cancelLeave,
  shortenLeave,
  takeLeave,
} from '@/services/leave/bookings';
import { correctGrant, removeGrant } from '@/services/leave/grants';

export function useTakeLeave(employeeId: string) {
  const services = useServices();
  return useMutation({
    mutationFn: (request: LeaveRequest) =>
      takeLeave(services, employeeId, request),
  });
}

export function useCancelLeave(employeeId: string) {
  const services = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (date: string) => cancelLeave(services, employeeId, date),
  });
}

export function useShortenLeave(employeeId: string) {
  const services = useServices();
  return useMutation({
    mutationFn: (date: string) => shortenLeave(services, employeeId, date),
  });
}

/** Corrects the grant with `grantId`, or adds a grant when it is undefined. */
export function useSaveGrant(employeeId: string, grantId: string | undefined) {
  const services = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (fields: GrantFields): Promise<unknown> =>
      grantId === undefined
        ? insertLeaveGrant(services.database, { ...fields, employeeId })
        : correctGrant(services, grantId, fields),
  });
}

export function useRemoveGrant() {
  const services = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (grantId: string) => removeGrant(services, grantId),
  });
}

export function useSetGrantListExpanded(employeeId: string) {
  const { database } = useServices();
  return useMutation({
    meta: { invalidatedKeys: [['leave', 'employee']] },
    mutationFn: (isExpanded: boolean) =>
      setGrantListExpanded(database, employeeId, isExpanded),
  });
}
