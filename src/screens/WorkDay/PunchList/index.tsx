import type { PunchEntry } from '@/domain/attendance/punchLog';

import Plus from 'lucide-react-native/icons/plus';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { LinkButton } from '@/components/atoms';
import { ListCard, Section } from '@/components/molecules';
import { PunchRow } from '@/components/organisms/attendance/PunchRow';

import {
  PUNCH_ACTION_LABELS,
  PUNCH_METHOD_LABELS,
} from '@/domain/attendance/labels';
import { getPunchDate } from '@/domain/attendance/punchLog';
import { formatDate } from '@/domain/time/format';

function listDetails({ punch, workDate }: PunchEntry): string[] {
  const method = PUNCH_METHOD_LABELS[punch.method];
  const date = getPunchDate(punch);
  return date === workDate
    ? [method]
    : [formatDate(date, 'shortWeekdayDate'), method];
}

export function PunchList({
  entries,
  onAddPunch,
}: {
  entries: PunchEntry[];
  onAddPunch: () => void;
}) {
  const navigation = useAppNavigation();
  return (
    <Section title="Punches">
      <ListCard>
        {entries.map((entry) => (
          <PunchRow
            details={listDetails(entry)}
            entry={entry}
            hasChevron
            key={entry.punch.id}
            onPress={() =>
              navigation.navigate('PunchForm', {
                counterpart: entry.counterpart,
                editedPunch: entry.punch,
              })
            }
            title={PUNCH_ACTION_LABELS[entry.punch.type]}
          />
        ))}
        <LinkButton icon={Plus} label="Add a punch" onPress={onAddPunch} />
      </ListCard>
    </Section>
  );
}
