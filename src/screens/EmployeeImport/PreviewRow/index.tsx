import type {
  RosterEntry,
  RosterError,
  RosterRow,
} from '@/domain/employees/roster/types';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Avatar, IconCircle, StatusPill } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

import { formatDate } from '@/domain/time/format';
import { formatCount } from '@/utils/text';

export type PreviewItem =
  | (RosterEntry & { status: 'existing' | 'new' })
  | (RosterError & { status: 'faulty' });

function describeNewRow({ code, leave }: RosterRow): string {
  return leave
    ? `Code ${code}\n${formatCount(leave.days, 'leave day')} until ${formatDate(leave.expiresOn)}`
    : `Code ${code}`;
}

export function PreviewRow({ item }: { item: PreviewItem }) {
  switch (item.status) {
    case 'existing':
      return (
        <ListRow
          leading={<Avatar name={item.row.name} tone="mutedText" />}
          subtitle={item.row.leave ? 'No leave is added' : 'Nothing changes'}
          title={item.row.name}
          trailing={<StatusPill label="Already here" tone="mutedText" />}
        />
      );
    case 'faulty':
      return (
        <ListRow
          leading={<IconCircle icon={TriangleAlert} tone="danger" />}
          subtitle={item.message}
          title={`Line ${item.line}`}
        />
      );
    case 'new':
      return (
        <ListRow
          leading={<Avatar name={item.row.name} />}
          subtitle={describeNewRow(item.row)}
          title={item.row.name}
          trailing={<StatusPill label="New" tone="success" />}
        />
      );
  }
}
