import type { Control } from 'react-hook-form';
import type { PunchFields } from '@/domain/attendance/correctionSchemas';
import type { Employee } from '@/domain/employees/types';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useEmployeesIncludingDeleted } from '@/hooks/employees/useEmployees';

import { LabelledField, PickerField } from '@/components/molecules';
import { EmployeePickerSheet } from '@/components/organisms';

export function EmployeeField({ control }: { control: Control<PunchFields> }) {
  const { data: employees = [] } = useEmployeesIncludingDeleted();
  const { field, fieldState } = useController({ control, name: 'employeeId' });
  const [isOpen, setIsOpen] = useState(false);
  const employee = employees.find(({ id }) => id === field.value);

  function selectEmployee({ id }: Employee) {
    setIsOpen(false);
    field.onChange(id);
  }

  return (
    <LabelledField errorMessage={fieldState.error?.message} label="Employee">
      <PickerField
        hasError={fieldState.invalid}
        icon={ChevronDown}
        isOpen={isOpen}
        isPlaceholder={employee === undefined}
        label="Employee"
        onPress={() => setIsOpen(true)}
        text={employee?.name ?? 'Choose'}
      />
      {isOpen && (
        <EmployeePickerSheet
          employees={employees.filter(({ deletedAt }) => deletedAt === null)}
          onClose={() => setIsOpen(false)}
          onPressEmployee={selectEmployee}
          selectedIds={[field.value]}
          title="Employee"
        />
      )}
    </LabelledField>
  );
}
