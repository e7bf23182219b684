import { useState } from 'react';

import { useEmployeesIncludingDeleted } from '@/hooks/employees/useEmployees';

import { Button } from '@/components/atoms';
import { ButtonRow, FilterChip } from '@/components/molecules';
import { EmployeePickerSheet } from '@/components/organisms';

import { formatCount, formatNumber } from '@/utils/text';

interface EmployeeFilterProps {
  onChange: (employeeIds: string[] | null) => void;
  /** Null selects everyone. */
  selectedIds: string[] | null;
}

function formatPeopleCount(employeeIds: string[]): string {
  return formatCount(employeeIds.length, 'person', 'people');
}

export function EmployeeFilter({ onChange, selectedIds }: EmployeeFilterProps) {
  const { data: employees = [] } = useEmployeesIncludingDeleted();
  // The selection in the open sheet. Null while the sheet is closed.
  const [draftIds, setDraftIds] = useState<string[] | null>(null);
  const everyoneLabel =
    employees.length > 1 ? `All ${formatNumber(employees.length)}` : 'All';

  function applySelection(employeeIds: string[]) {
    setDraftIds(null);
    onChange(employeeIds.length === 0 ? null : employeeIds);
  }

  return (
    <>
      <FilterChip
        isActive={selectedIds !== null}
        label={
          selectedIds === null ? everyoneLabel : formatPeopleCount(selectedIds)
        }
        onPress={() => setDraftIds(selectedIds ?? [])}
      />
      {draftIds !== null && (
        <EmployeePickerSheet
          employees={employees}
          footer={
            <ButtonRow>
              <Button
                label="Show everyone"
                onPress={() => applySelection([])}
                variant="secondary"
              />
              {draftIds.length > 0 && (
                <Button
                  label={`Show ${formatPeopleCount(draftIds)}`}
                  onPress={() => applySelection(draftIds)}
                />
              )}
            </ButtonRow>
          }
          isMultiple
          onClose={() => setDraftIds(null)}
          onPressEmployee={({ id }) =>
            setDraftIds(
              draftIds.includes(id)
                ? draftIds.filter((draftId) => draftId !== id)
                : [...draftIds, id],
            )
          }
          selectedIds={draftIds}
          title="Choose employees"
        />
      )}
    </>
  );
}
