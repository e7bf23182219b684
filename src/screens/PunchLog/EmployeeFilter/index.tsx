import { useState } from 'react';

import { useEmployeesIncludingDeleted } from '@/hooks/employees/useEmployees';

import { FilterChip, ListCard } from '@/components/molecules';
import { EmployeePickerSheet } from '@/components/organisms';

import { OptionRow } from '../OptionRow';

interface EmployeeFilterProps {
  /** Null selects everyone. */
  employeeId: string | null;
  onChange: (employeeId: string | null) => void;
}

export function EmployeeFilter({ employeeId, onChange }: EmployeeFilterProps) {
  const { data: employees = [] } = useEmployeesIncludingDeleted();
  const [isOpen, setIsOpen] = useState(false);
  const name = employees.find(({ id }) => id === employeeId)?.name ?? '…';

  function selectEmployee(newEmployeeId: string | null) {
    setIsOpen(false);
    onChange(newEmployeeId);
  }

  return (
    <>
      <FilterChip
        isActive={employeeId !== null}
        label={employeeId === null ? 'Everyone' : name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <EmployeePickerSheet
          employees={employees}
          header={
            <ListCard>
              <OptionRow
                isSelected={employeeId === null}
                onPress={() => selectEmployee(null)}
                title="Everyone"
              />
            </ListCard>
          }
          onClose={() => setIsOpen(false)}
          onPressEmployee={({ id }) => selectEmployee(id)}
          selectedIds={employeeId === null ? [] : [employeeId]}
          title="Employee"
        />
      )}
    </>
  );
}
