import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '@/assets/theme';

import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { LiveText, Row, Typography } from '@/components/atoms';

import { getTint, RADII } from '@/assets/theme';

interface NoticeProps {
  icon?: LucideIcon;
  message: string;
  tone?: Tone;
}

/** An inline message. Screen readers announce the `danger` and `warning` tones. */
export function Notice({ icon, message, tone = 'link' }: NoticeProps) {
  const theme = useTheme();
  const isAlert = tone === 'danger' || tone === 'warning';
  const Icon = icon ?? (isAlert ? TriangleAlert : Info);
  const Message = isAlert ? LiveText : Typography;
  return (
    <Row style={[styles.notice, { backgroundColor: getTint(theme, tone) }]}>
      <Icon color={theme.colors[tone]} size={20} />
      <Message style={styles.message} variant="caption">
        {message}
      </Message>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  notice: { borderRadius: RADII.input, padding: 12 },
});
