import type { EmployeeFields } from '@/domain/employees/schemas';

import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';

import { deleteFaceTemplate } from '@/data/faceTemplateRepository';
import {
  removeEmployeePin,
  setEmployeePin,
} from '@/services/employees/employeePins';
import {
  addEmployee,
  deleteEmployee,
  editEmployee,
  setEmployeeActive,
} from '@/services/employees/employeeWrites';
import { ensureQrCards, replaceQrCard } from '@/services/employees/qrCards';

const INLINE_ERROR_META = { hasInlineError: true };

/** Edits the employee or, without `employeeId`, adds one. The result is the employee's id. */
export function useSaveEmployee(employeeId: string | undefined) {
  const services = useServices();
  return useMutation({
    meta: INLINE_ERROR_META,
    async mutationFn(fields: EmployeeFields) {
      if (employeeId === undefined) {
        return addEmployee(services, fields);
      }
      await editEmployee(services, employeeId, fields);
      return employeeId;
    },
  });
}

export function useSetEmployeeActive(employeeId: string) {
  const services = useServices();
  return useMutation({
    mutationFn: (isActive: boolean) =>
      setEmployeeActive(services, employeeId, isActive),
  });
}

/** `onDeleted` runs even when the refreshed queries have already unmounted the caller. */
export function useDeleteEmployee(employeeId: string, onDeleted: () => void) {
  const services = useServices();
  return useMutation({
    meta: INLINE_ERROR_META,
    mutationFn: () => deleteEmployee(services, employeeId),
    onSuccess: onDeleted,
  });
}

export function useRemoveFace(employeeId: string) {
  const { database } = useServices();
  return useMutation({
    meta: INLINE_ERROR_META,
    mutationFn: () => deleteFaceTemplate(database, employeeId),
  });
}

export function useSetEmployeePin(employeeId: string) {
  const services = useServices();
  return useMutation({
    meta: INLINE_ERROR_META,
    mutationFn: (pin: string) => setEmployeePin(services, employeeId, pin),
  });
}

export function useRemoveEmployeePin(employeeId: string) {
  const services = useServices();
  return useMutation({
    meta: INLINE_ERROR_META,
    mutationFn: () => removeEmployeePin(services, employeeId),
  });
}

export function useIssueQrCard(employeeId: string) {
  const services = useServices();
  return useMutation({
    mutationFn: () => ensureQrCards(services, [employeeId]),
  });
}

export function useReplaceQrCard(employeeId: string) {
  const services = useServices();
  return useMutation({
    meta: INLINE_ERROR_META,
    mutationFn: () => replaceQrCard(services, employeeId),
  });
}
