import type { PunchFields } from '@/domain/attendance/correctionSchemas';
import type { Punch } from '@/domain/attendance/types';
import type { PunchDraft } from '@/services/corrections/resolvePunchTime';

import { keepPreviousData, useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';

import { listPunchCorrections } from '@/data/punchCorrectionRepository';
import {
  addPunch,
  editPunch,
  voidPunch,
} from '@/services/corrections/correctPunch';
import { previewPunch } from '@/services/corrections/previewPunch';

/** The corrections of a punch, oldest first. */
export function usePunchCorrections(punchId: number) {
  const { database } = useServices();
  return useScreenQuery({
    queryFn: () => listPunchCorrections(database, [punchId]),
    queryKey: ['attendance', 'corrections', punchId],
  });
}

/** Idle until `draft` has an employee and a time. */
export function usePunchPreview(draft: PunchDraft, editedPunch?: Punch) {
  const services = useServices();
  return useScreenQuery({
    enabled: draft.employeeId !== '' && draft.clockTime !== '',
    gcTime: 0,
    placeholderData: keepPreviousData,
    queryFn: () => previewPunch(services, draft, editedPunch),
    queryKey: ['attendance', 'preview', draft, editedPunch?.id],
    // A refetch after the save would count the punch twice.
    staleTime: 'static',
  });
}

/** Edits the punch with `punchId`, or adds a punch, and resolves its work day. */
export function useSavePunch(punchId: number | undefined) {
  const services = useServices();
  return useMutation({
    mutationFn: (fields: PunchFields) =>
      punchId === undefined
        ? addPunch(services, fields)
        : editPunch(services, { ...fields, punchId }),
  });
}

export function useVoidPunch(punchId: number) {
  const services = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (reason: string) => voidPunch(services, { punchId, reason }),
  });
}
