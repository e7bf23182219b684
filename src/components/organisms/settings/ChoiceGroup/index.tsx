import type { LucideIcon } from 'lucide-react-native';

import { Column } from '@/components/atoms';
import { ChoiceCard } from '@/components/molecules';

interface ChoiceGroupProps<Value> {
  choices: readonly {
    description: string;
    icon: LucideIcon;
    title: string;
    value: Value;
  }[];
  /** For screen readers. */
  label: string;
  onChange: (value: Value) => void;
  value: Value;
}

export function ChoiceGroup<Value extends string>({
  choices,
  label,
  onChange,
  value: selectedValue,
}: ChoiceGroupProps<Value>) {
  return (
    <Column aria-label={label} role="radiogroup">
      {choices.map(({ value, ...cardProps }) => (
        <ChoiceCard
          key={value}
          {...cardProps}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </Column>
  );
}
