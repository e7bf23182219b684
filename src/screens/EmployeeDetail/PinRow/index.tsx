import type { Employee } from '@/domain/employees/types';

import Grip from 'lucide-react-native/icons/grip';

import { useLockCountdown } from '@/hooks/access/useLockCountdown';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { IconCircle } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

import { formatCountdown } from '@/domain/time/format';

export function PinRow({ employee }: { employee: Employee }) {
  const navigation = useAppNavigation();
  const lockSecondCount = useLockCountdown(`employee:${employee.id}`);
  const isLocked = lockSecondCount > 0;
  const hasPin = employee.pinHash !== null;
  const unlockedText = hasPin ? 'Set' : 'Not set';
  return (
    <ListRow
      hasChevron={false}
      leading={<IconCircle icon={Grip} tone={isLocked ? 'danger' : 'link'} />}
      onPress={() =>
        navigation.navigate('EmployeePin', { employeeId: employee.id })
      }
      subtitle={
        isLocked
          ? `Locked for ${formatCountdown(lockSecondCount)}`
          : unlockedText
      }
      title="PIN"
      value={hasPin ? 'Reset' : 'Set PIN'}
      valueTone="link"
    />
  );
}
