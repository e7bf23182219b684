import type { Control } from 'react-hook-form';
import type { PunchFields } from '@/domain/attendance/correctionSchemas';
import type { Employee } from '@/domain/employees/types';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useTheme } from '@/context/theme';
import { useEmployeesIncludingDeleted } from '@/hooks/employees/useEmployees';

import { Column, FieldFrame, Touchable, Typography } from '@/components/atoms';
import { LabelledField } from '@/components/molecules';
import { EmployeePickerSheet } from '@/components/organisms';

export function EmployeeField({ control }: { control: Control<PunchFields> }) {
  const { colors } = useTheme();
  const { data: employees = [] } = useEmployeesIncludingDeleted();
  const { field, fieldState } = useController({ control, name: 'employeeId' });
  const [isOpen, setIsOpen] = useState(false);
  const employee = employees.find(({ id }) => id === field.value);
  const valueText = employee?.name ?? 'Choose';

  function selectEmployee({ id }: Employee) {
    setIsOpen(false);
    field.onChange(id);
  }

  return (
    <LabelledField errorMessage={fieldState.error?.message} label="Employee">
      <Touchable
        aria-label={`Employee: ${valueText}`}
        onPress={() => setIsOpen(true)}
      >
        <FieldFrame hasError={fieldState.invalid} isFocused={isOpen}>
          <Column isFlexible>
            <Typography
              numberOfLines={1}
              tone={employee ? 'text' : 'mutedText'}
            >
              {valueText}
            </Typography>
          </Column>
          <ChevronDown color={colors.link} size={18} />
        </FieldFrame>
      </Touchable>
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
