import type { Employee } from '@/domain/employees/types';

import QrCode from 'lucide-react-native/icons/qr-code';

import { useIssueQrCard } from '@/hooks/employees/useEmployeeMutations';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { IconCircle } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

export function QrCardRow({ employee }: { employee: Employee }) {
  const navigation = useAppNavigation();
  const issueMutation = useIssueQrCard(employee.id);
  const hasCard = employee.qrToken !== null;

  function showCard() {
    navigation.navigate('EmployeeCard', { employeeId: employee.id });
  }

  function issueCard() {
    issueMutation.mutate(undefined, { onSuccess: showCard });
  }

  return (
    <ListRow
      hasChevron={false}
      leading={<IconCircle icon={QrCode} />}
      onPress={hasCard ? showCard : issueCard}
      subtitle={hasCard ? 'Issued' : 'Not issued'}
      title="QR card"
      value={hasCard ? 'Show card' : 'Issue QR card'}
      valueTone="link"
    />
  );
}
