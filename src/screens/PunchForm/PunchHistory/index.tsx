import type { HistoryItem } from '@/components/organisms/attendance/CorrectionHistory';
import type {
  Punch,
  PunchCorrection,
  PunchType,
} from '@/domain/attendance/types';

import { usePunchCorrections } from '@/hooks/attendance/usePunchCorrections';

import { ListSkeleton } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { CorrectionHistory } from '@/components/organisms/attendance/CorrectionHistory';

import { PUNCH_METHOD_LABELS } from '@/domain/attendance/labels';

import { describePunch } from '../describePunch';

function describeValue(
  type: PunchType | null,
  rawTime: number | null,
  utcOffsetMin: number | null,
): string {
  return type === null || rawTime === null || utcOffsetMin === null
    ? ''
    : describePunch({ rawTime, type, utcOffsetMin });
}

function buildHistoryItem(correction: PunchCorrection): HistoryItem {
  const { action, correctedAt, newRawTime, newType, newUtcOffsetMin, reason } =
    correction;
  const newValue = describeValue(newType, newRawTime, newUtcOffsetMin);
  const descriptions = {
    add: `Added: ${newValue}`,
    edit: `Changed: ${newValue}`,
    void: 'Voided',
  };
  return { correctedAt, description: descriptions[action], reason };
}

function listHistoryItems(
  punch: Punch,
  corrections: PunchCorrection[],
): HistoryItem[] {
  const items = corrections.map(buildHistoryItem);
  const { action, oldRawTime, oldType, oldUtcOffsetMin } = corrections[0];
  if (action === 'add') {
    return items;
  }
  const originalValue = describeValue(oldType, oldRawTime, oldUtcOffsetMin);
  return [
    { description: `${PUNCH_METHOD_LABELS[punch.method]}: ${originalValue}` },
    ...items,
  ];
}

/** Shows nothing for a punch that was never corrected. */
export function PunchHistory({ punch }: { punch: Punch }) {
  const query = usePunchCorrections(punch.id);
  return (
    <QueryContent
      query={query}
      skeleton={punch.editedReason !== null && <ListSkeleton rowCount={2} />}
    >
      {(corrections) =>
        corrections.length > 0 && (
          <CorrectionHistory
            items={listHistoryItems(punch, corrections)}
            title="History"
          />
        )
      }
    </QueryContent>
  );
}
