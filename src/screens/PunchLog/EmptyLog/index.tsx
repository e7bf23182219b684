import type { PunchLogFilter } from '@/domain/attendance/punchLog';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';

import { ALL_PUNCHES, hasDateLimit } from '@/domain/attendance/punchLog';

interface EmptyLogProps {
  filter: PunchLogFilter;
  onAddPunch: () => void;
  onChangeFilter: (filter: PunchLogFilter) => void;
}

export function EmptyLog({
  filter,
  onAddPunch,
  onChangeFilter,
}: EmptyLogProps) {
  const resetButton = (
    <Button
      label="Show all punches"
      onPress={() => onChangeFilter(ALL_PUNCHES)}
      variant="secondary"
    />
  );
  if (filter.flags.length > 0) {
    return (
      <StateMessage
        icon={CircleCheck}
        message="No day that matches these filters needs fixing."
        title="Nothing to fix"
        tone="success"
      >
        {resetButton}
      </StateMessage>
    );
  }
  if (filter.employeeId !== null || hasDateLimit(filter.range)) {
    return (
      <StateMessage
        icon={SearchX}
        message="Try other dates or another person."
        title="No punches found"
      >
        {resetButton}
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon={ListChecks}
      message="Every clock-in and clock-out will appear here."
      title="No punches yet"
    >
      <Button
        label="Enter one by hand"
        onPress={onAddPunch}
        variant="secondary"
      />
    </StateMessage>
  );
}
