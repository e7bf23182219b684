import type { Employee } from '@/domain/employees/types';
import type { ScreenProps } from '@/navigation/types';

import { useState } from 'react';

import { useEmployees } from '@/hooks/employees/useEmployees';

import { Button } from '@/components/atoms';
import { ButtonRow } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { EmployeeEnrolment } from '@/components/organisms/camera/EmployeeEnrolment';
import { ScreenLayout } from '@/components/templates';

import { TeamProgress } from './TeamProgress';

export function TeamEnrolmentScreen({
  navigation,
}: ScreenProps<'TeamEnrolment'>) {
  const employeesQuery = useEmployees();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [currentEmployee, setCurrentEmployee] = useState<Employee | null>(null);
  const team = employeesQuery.data?.filter(({ active }) => active) ?? [];
  const queue = team.filter(
    ({ faceEnrolledAt, id }) =>
      faceEnrolledAt === null && !skippedIds.includes(id),
  );
  const nextEmployee = queue.at(0);

  function skipEmployee({ id }: Employee) {
    setSkippedIds([...skippedIds, id]);
    setCurrentEmployee(null);
  }

  if (currentEmployee !== null) {
    return (
      <EmployeeEnrolment
        employee={currentEmployee}
        onClose={() => setCurrentEmployee(null)}
        onSkip={() => skipEmployee(currentEmployee)}
      />
    );
  }

  const actions = nextEmployee ? (
    <ButtonRow>
      <Button
        label="Skip"
        onPress={() => skipEmployee(nextEmployee)}
        variant="secondary"
      />
      <Button
        label="Enrol next"
        onPress={() => setCurrentEmployee(nextEmployee)}
      />
    </ButtonRow>
  ) : (
    <Button label="Done" onPress={() => navigation.goBack()} />
  );
  return (
    <ScreenLayout
      footer={employeesQuery.isSuccess && actions}
      title="Enrol the team"
    >
      <QueryContent query={employeesQuery}>
        {() => (
          <TeamProgress
            queue={queue}
            skippedCount={skippedIds.length}
            teamSize={team.length}
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}
