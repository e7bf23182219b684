import type { ImportSummary, RecordCounts } from '@/domain/backup/types';

import { formatCount } from '@/utils/text';

function describeCounts({ employeeCount, punchCount }: RecordCounts): string {
  return `${formatCount(employeeCount, 'employee')} and ${formatCount(punchCount, 'punch', 'punches')}`;
}

export function describeLostPunches({ lostPunchCount }: ImportSummary): string {
  const subject = formatCount(
    lostPunchCount,
    'newer or corrected punch on this device isn’t',
    'newer or corrected punches on this device aren’t',
  );
  return `${subject} in the backup and would be lost.`;
}

export function getConfirmationText(
  { backupCounts, deviceCounts }: ImportSummary,
  isReplacing: boolean,
) {
  if (!isReplacing) {
    return {
      confirmLabel: 'Restore',
      message: `This device will start with the backup’s ${describeCounts(backupCounts)}.`,
      title: 'Restore this backup?',
    };
  }
  return {
    confirmLabel: 'Replace data',
    message: `This device’s ${describeCounts(deviceCounts)} will be erased, with all faces, leave and settings. The backup’s ${describeCounts(backupCounts)} take their place. This can’t be undone.`,
    title: 'Replace all data?',
  };
}
