import type { LucideIcon } from 'lucide-react-native';

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useTheme } from '@/context/theme';

import {
  Card,
  Column,
  IconCircle,
  Row,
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
  const { colors } = useTheme();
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
          {isSelected ? (
            <CircleCheck color={colors.link} />
          ) : (
            <Circle color={colors.mutedText} />
          )}
        </Row>
      </Card>
    </Touchable>
  );
}
