import type { Employee } from '@/domain/employees/types';

import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Avatar, IconCircle } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';
import { EmployeePickerSheet } from '@/components/organisms';

import { describeEmployee } from '@/domain/employees/labels';

interface OwnerPickerProps {
  activeEmployees: Employee[];
  onChange: (ownerId: string) => void;
  ownerId: string | null;
}

export function OwnerPicker({
  activeEmployees,
  onChange,
  ownerId,
}: OwnerPickerProps) {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const owner = activeEmployees.find(({ id }) => id === ownerId);

  function selectOwner({ id }: Employee) {
    setIsSheetOpen(false);
    onChange(id);
  }

  if (activeEmployees.length === 0) {
    return (
      <ListCard>
        <ListRow
          leading={<IconCircle icon={UserPlus} />}
          onPress={() => navigation.navigate('EmployeeForm')}
          subtitle="The owner must be an active employee"
          title="Add an employee"
        />
      </ListCard>
    );
  }
  return (
    <>
      <ListCard>
        <ListRow
          leading={
            owner ? <Avatar name={owner.name} /> : <IconCircle icon={User} />
          }
          onPress={() => setIsSheetOpen(true)}
          subtitle={owner && describeEmployee(owner)}
          title={owner?.name ?? 'Choose the owner'}
        />
      </ListCard>
      {isSheetOpen && (
        <EmployeePickerSheet
          employees={activeEmployees}
          onClose={() => setIsSheetOpen(false)}
          onPressEmployee={selectOwner}
          selectedIds={owner ? [owner.id] : []}
          title="Whose device is this?"
        />
      )}
    </>
  );
}
