import type { Employee } from '@/domain/employees/types';
import type { ScreenProps } from '@/navigation/types';

import { useState } from 'react';

import { useSettings } from '@/context/settings';
import { useEmployees } from '@/hooks/employees/useEmployees';
import { usePunchSubmission } from '@/hooks/punch/usePunchSubmission';
import { IdleRedirect } from '@/navigation/IdleRedirect';
import { IDLE_TIMEOUT_MS } from '@/store/punchFlow/timeouts';

import { QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { PUNCH_ACTION_LABELS } from '@/domain/attendance/labels';
import { filterEligibleEmployees } from '@/domain/punch/eligibility';

import { EmployeePinEntry } from './EmployeePinEntry';
import { NameList } from './NameList';

export function PinPunchScreen({ route }: ScreenProps<'PinPunch'>) {
  const { type } = route.params;
  const settings = useSettings();
  const employeesQuery = useEmployees();
  const submitPunch = usePunchSubmission('pin');
  const [selectedEmployee, setSelectedEmployee] = useState<Employee>();
  const employees = filterEligibleEmployees(
    employeesQuery.data ?? [],
    settings,
  );
  const employee =
    settings.mode === 'personal' ? employees.at(0) : selectedEmployee;

  return (
    <ScreenLayout
      hasOwnScrolling={employee === undefined}
      onBack={selectedEmployee && (() => setSelectedEmployee(undefined))}
      title={`${type ? PUNCH_ACTION_LABELS[type] : 'Punch'} with PIN`}
    >
      <IdleRedirect timeoutMs={IDLE_TIMEOUT_MS} />
      <QueryContent query={employeesQuery}>
        {() =>
          employee ? (
            <EmployeePinEntry
              employee={employee}
              key={employee.id}
              onPunch={(chosenType) => submitPunch(employee.id, chosenType)}
              type={type}
            />
          ) : (
            <NameList employees={employees} onSelect={setSelectedEmployee} />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
