import UserPlus from 'lucide-react-native/icons/user-plus';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';

export function NoEmployeesMessage() {
  const navigation = useAppNavigation();
  return (
    <StateMessage
      icon={UserPlus}
      message="Add a person and enrol their face. It takes about a minute."
      title="Nobody to clock in yet"
    >
      <Button
        label="Add your first employee"
        onPress={() =>
          navigation.navigate('AdminGate', { destination: 'EmployeeForm' })
        }
      />
    </StateMessage>
  );
}
