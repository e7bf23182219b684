import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { getTint, RADII } from '@/assets/theme';

import { Row } from '../Row';
import { Typography } from '../Typography';

export interface StatusPillProps {
  icon?: LucideIcon;
  label: string;
  tone: Tone;
}

export function StatusPill({ icon: Icon, label, tone }: StatusPillProps) {
  const theme = useTheme();
  return (
    <Row
      gap={4}
      style={[styles.pill, { backgroundColor: getTint(theme, tone) }]}
    >
      {Icon && <Icon color={theme.colors[tone]} size={14} />}
      <Typography tone={tone} variant="pill">
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: RADII.pill,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
});
