import type { PrintBatch } from '@/domain/employees/cards';

import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import { Section } from '@/components/molecules';
import { ChoiceGroup } from '@/components/organisms/settings/ChoiceGroup';

import { formatCount } from '@/utils/text';

interface BatchOptionsProps {
  batches: PrintBatch[];
  onSelect: (label: string) => void;
  selectedLabel: string;
}

export function BatchOptions({
  batches,
  onSelect,
  selectedLabel,
}: BatchOptionsProps) {
  return (
    <Section title="Whose cards">
      <ChoiceGroup
        choices={batches.map(({ employees, label }) => ({
          description: formatCount(employees.length, 'card'),
          icon: employees.some(({ qrToken }) => qrToken) ? Users : UserPlus,
          title: label,
          value: label,
        }))}
        label="Whose cards"
        onChange={onSelect}
        value={selectedLabel}
      />
    </Section>
  );
}
