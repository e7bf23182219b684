import type { PunchLogFilter } from '@/domain/attendance/punchLog';

import { StyleSheet, View } from 'react-native';

import { DateFilter } from '../DateFilter';
import { EmployeeFilter } from '../EmployeeFilter';
import { ProblemFilter } from '../ProblemFilter';

interface FilterBarProps {
  filter: PunchLogFilter;
  onChange: (filter: PunchLogFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
  return (
    <View style={styles.bar}>
      <EmployeeFilter
        employeeId={filter.employeeId}
        onChange={(employeeId) => onChange({ ...filter, employeeId })}
      />
      <DateFilter
        onChange={(range) => onChange({ ...filter, range })}
        range={filter.range}
      />
      <ProblemFilter
        flags={filter.flags}
        onChange={(flags) => onChange({ ...filter, flags })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    columnGap: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -4,
  },
});
