import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { LiveText, Row } from '@/components/atoms';

/** Says why the button below it is disabled. */
export function DisabledReason({ reason }: { reason: string }) {
  const { colors } = useTheme();
  return (
    <Row gap={8} style={styles.row}>
      <Info color={colors.mutedText} size={16} style={styles.icon} />
      <LiveText tone="mutedText" variant="caption">
        {reason}
      </LiveText>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  row: { justifyContent: 'center' },
});
