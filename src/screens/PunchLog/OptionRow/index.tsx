import { SelectionMark } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

interface OptionRowProps {
  isSelected: boolean;
  onPress: () => void;
  title: string;
}

export function OptionRow({ isSelected, onPress, title }: OptionRowProps) {
  return (
    <ListRow
      aria-checked={isSelected}
      hasChevron={false}
      onPress={onPress}
      role="radio"
      title={title}
      trailing={<SelectionMark isSelected={isSelected} />}
    />
  );
}
