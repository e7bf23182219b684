import type { PrintBatch } from '@/domain/employees/cards';

import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import { Column } from '@/components/atoms';
import { ChoiceCard, Section } from '@/components/molecules';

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
      <Column aria-label="Whose cards" role="radiogroup">
        {batches.map(({ employees, label }) => (
          <ChoiceCard
            description={formatCount(employees.length, 'card')}
            icon={employees.some(({ qrToken }) => qrToken) ? Users : UserPlus}
            isSelected={label === selectedLabel}
            key={label}
            onPress={() => onSelect(label)}
            title={label}
          />
        ))}
      </Column>
    </Section>
  );
}
