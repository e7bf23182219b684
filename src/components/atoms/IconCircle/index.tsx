import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import { useTheme } from '@/context/theme';

import { TintedCircle } from '../TintedCircle';

interface IconCircleProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
}

export function IconCircle({
  icon: Icon,
  size = 40,
  tone = 'link',
}: IconCircleProps) {
  const { colors } = useTheme();
  return (
    <TintedCircle size={size} tone={tone}>
      <Icon color={colors[tone]} size={Math.max(20, size * 0.42)} />
    </TintedCircle>
  );
}
