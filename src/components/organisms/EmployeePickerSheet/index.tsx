import type { ReactElement, ReactNode } from 'react';
import type { Employee } from '@/domain/employees/types';

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useTheme } from '@/context/theme';

import { Avatar } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

import { describeEmployee } from '@/domain/employees/labels';

import { EmployeeSearchList } from '../EmployeeSearchList';
import { ModalSheet } from '../ModalSheet';

interface EmployeePickerSheetProps {
  employees: Employee[];
  footer?: ReactNode;
  /** Shown above the employees, such as a row for everyone. */
  header?: ReactElement;
  isMultiple?: boolean;
  onClose: () => void;
  onPressEmployee: (employee: Employee) => void;
  selectedIds: string[];
  title: string;
}

export function EmployeePickerSheet({
  employees,
  header,
  isMultiple = false,
  onPressEmployee,
  selectedIds,
  ...sheetProps
}: EmployeePickerSheetProps) {
  const { colors } = useTheme();

  function renderRow(employee: Employee) {
    const isSelected = selectedIds.includes(employee.id);
    return (
      <ListRow
        aria-checked={isSelected}
        hasChevron={false}
        leading={<Avatar name={employee.name} />}
        onPress={() => onPressEmployee(employee)}
        role={isMultiple ? 'checkbox' : 'radio'}
        subtitle={describeEmployee(employee)}
        title={employee.name}
        trailing={
          isSelected ? (
            <CircleCheck color={colors.link} />
          ) : (
            <Circle color={colors.mutedText} />
          )
        }
      />
    );
  }

  return (
    <ModalSheet {...sheetProps} hasOwnScrolling>
      <EmployeeSearchList
        employees={employees}
        header={header}
        renderRow={renderRow}
      />
    </ModalSheet>
  );
}
