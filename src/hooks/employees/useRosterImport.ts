import type { ImportPlan } from '@/domain/employees/roster/planImport';
import type { DateOrder, Roster } from '@/domain/employees/roster/types';

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/services';
import { useSystemDialog } from '@/hooks/files/useSystemDialog';

import { readRoster } from '@/domain/employees/roster/readRoster';
import { getLocalNow } from '@/services/clock/localNow';
import {
  importRoster,
  loadImportPlan,
} from '@/services/employees/importRoster';
import { readRosterText } from '@/services/employees/rosterFiles';
import { yieldToEventLoop } from '@/utils/scheduling';

/** `file` opens the file picker. */
type RosterSource = 'file' | { dateOrder: DateOrder | null; text: string };

export interface RosterPreview {
  dateOrder: DateOrder | null;
  plan: ImportPlan;
  roster: Roster;
  text: string;
}

export type PreviewMutation = ReturnType<
  typeof useRosterPreview
>['previewMutation'];

/** Reads a roster and compares it with the stored employees. `preview` stays while the next one is read. */
export function useRosterPreview() {
  const { clock, database, files } = useServices();
  const runSystemDialog = useSystemDialog();
  const [preview, setPreview] = useState<RosterPreview | null>(null);

  async function buildPreview(
    text: string,
    dateOrder: DateOrder | null,
  ): Promise<RosterPreview> {
    // Reading blocks the JavaScript thread, so the busy state renders first.
    await yieldToEventLoop();
    const roster = readRoster(text, dateOrder);
    const plan = await loadImportPlan(
      database,
      roster,
      getLocalNow(clock).date,
    );
    return { dateOrder, plan, roster, text };
  }

  const previewMutation = useMutation({
    meta: { hasInlineError: true, invalidatedKeys: [] },
    async mutationFn(source: RosterSource) {
      if (source !== 'file') {
        return buildPreview(source.text, source.dateOrder);
      }
      const file = await runSystemDialog(() => files.pickInputFile());
      return file && buildPreview(await readRosterText(file), null);
    },
    onSuccess: (nextPreview) => setPreview(nextPreview),
  });

  return { closePreview: () => setPreview(null), preview, previewMutation };
}

export function useImportRoster() {
  const services = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (roster: Roster) => importRoster(services, roster),
  });
}
