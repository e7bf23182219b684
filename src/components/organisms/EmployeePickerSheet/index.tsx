import type { ReactElement, ReactNode } from 'react';
import type { Employee } from '@/domain/employees/types';

import { Avatar, SelectionMark } from '@/components/atoms';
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
        trailing={<SelectionMark isSelected={isSelected} />}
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
