import type { ImportPlan } from '@/domain/employees/roster/planImport';
import type { DateOrder } from '@/domain/employees/roster/types';
import type { RosterPreview } from '@/hooks/employees/useRosterImport';
import type { PreviewItem } from '../PreviewRow';

import { useMemo } from 'react';

import { Button, Column } from '@/components/atoms';
import { DisabledReason, ErrorNotice } from '@/components/molecules';
import { CardList } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { formatCount } from '@/utils/text';

import { DateOrderCard } from '../DateOrderCard';
import { PreviewRow } from '../PreviewRow';
import { PreviewSummary } from '../PreviewSummary';

interface PreviewStepProps {
  error: Error | null;
  isBusy: boolean;
  onBack: () => void;
  onChangeDateOrder: (dateOrder: DateOrder) => void;
  onImport: () => void;
  preview: RosterPreview;
}

/** Faulty rows come first, because they need a decision. */
function listPreviewItems(plan: ImportPlan): PreviewItem[] {
  return [
    ...plan.errors.map((error) => ({ ...error, status: 'faulty' as const })),
    ...plan.newEntries.map((entry) => ({ ...entry, status: 'new' as const })),
    ...plan.existingEntries.map((entry) => ({
      ...entry,
      status: 'existing' as const,
    })),
  ];
}

function findDisabledReason({
  dateOrder,
  plan,
  roster,
}: RosterPreview): string | null {
  if (roster.hasAmbiguousDates && dateOrder === null) {
    return 'Choose how the dates are written';
  }
  if (plan.newEntries.length > 0) {
    return null;
  }
  return plan.errors.length > 0
    ? 'Fix the problems, then try again'
    : 'Everyone in this list is already here';
}

export function PreviewStep({
  error,
  isBusy,
  onBack,
  onChangeDateOrder,
  onImport,
  preview,
}: PreviewStepProps) {
  const { dateOrder, plan, roster } = preview;
  const items = useMemo(() => listPreviewItems(plan), [plan]);
  const disabledReason = findDisabledReason(preview);
  return (
    <ScreenLayout
      footer={
        <>
          <ErrorNotice error={error} />
          {disabledReason !== null && (
            <DisabledReason reason={disabledReason} />
          )}
          <Button
            isBusy={isBusy}
            isDisabled={disabledReason !== null}
            label={
              disabledReason === null
                ? `Import ${formatCount(plan.newEntries.length, 'employee')}`
                : 'Import employees'
            }
            onPress={onImport}
          />
        </>
      }
      hasOwnScrolling
      onBack={onBack}
      title="Check the list"
    >
      <CardList
        getKey={({ line }) => String(line)}
        header={
          <Column>
            {roster.hasAmbiguousDates && (
              <DateOrderCard
                dateOrder={dateOrder}
                onChange={onChangeDateOrder}
              />
            )}
            <PreviewSummary preview={preview} />
          </Column>
        }
        items={items}
        renderRow={(item) => <PreviewRow item={item} />}
      />
    </ScreenLayout>
  );
}
