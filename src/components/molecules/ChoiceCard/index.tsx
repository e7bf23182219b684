import type { LucideIcon } from 'lucide-react-native';

import {
  Card,
  Column,
  IconCircle,
  Row,
  SelectionMark,
  Touchable,
  Typography,
} from '@/components/atoms';

interface ChoiceCardProps {
  description: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
  title: string;
}

/** One option of a radio group. */
export function ChoiceCard({
  description,
  icon,
  isSelected,
  onPress,
  title,
}: ChoiceCardProps) {
  return (
    <Touchable aria-checked={isSelected} onPress={onPress} role="radio">
      <Card isHighlighted={isSelected}>
        <Row>
          <IconCircle icon={icon} size={48} />
          <Column gap={0} isFlexible>
            <Typography variant="bodyStrong">{title}</Typography>
            <Typography tone="mutedText" variant="caption">
              {description}
            </Typography>
          </Column>
          <SelectionMark isSelected={isSelected} />
        </Row>
      </Card>
    </Touchable>
  );
}
