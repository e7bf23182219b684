import type { RosterPreview } from '@/hooks/employees/useRosterImport';

import { Card, Divider, Typography } from '@/components/atoms';
import { Notice, StatRow } from '@/components/molecules';

import { formatNumber } from '@/utils/text';

export function PreviewSummary({
  preview: { plan, roster },
}: {
  preview: RosterPreview;
}) {
  const hasErrors = plan.errors.length > 0;
  return (
    <>
      <Card>
        <StatRow
          stats={[
            {
              label: 'New',
              tone: 'success',
              value: formatNumber(plan.newEntries.length),
            },
            {
              label: 'Already here',
              value: formatNumber(plan.existingEntries.length),
            },
            {
              label: 'Problems',
              tone: hasErrors ? 'danger' : 'text',
              value: formatNumber(plan.errors.length),
            },
          ]}
        />
        <Divider />
        <Typography tone="mutedText" variant="caption">
          Columns used: {roster.usedHeadings.join(', ')}
        </Typography>
      </Card>
      {hasErrors && (
        <Notice
          message="Rows with a problem are left out. You can fix them and import the list again: nobody is added twice."
          tone="warning"
        />
      )}
    </>
  );
}
