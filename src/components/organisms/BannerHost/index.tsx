import type { MessageComponentProps } from 'react-native-flash-message';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/context/theme';

import { Card, EntryTransition, LiveText } from '@/components/atoms';

import { describeError } from '@/utils/errors';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

export function showSuccessBanner(message: string): void {
  showMessage({ duration: SUCCESS_DURATION_MS, message, type: 'success' });
}

export function showErrorBanner(error: unknown): void {
  showMessage({
    duration: ERROR_DURATION_MS,
    message: describeError(error),
    type: 'danger',
  });
}

function Banner({ message: { message, type } }: MessageComponentProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [Icon, color] =
    type === 'danger'
      ? [TriangleAlert, colors.danger]
      : [CircleCheck, colors.success];
  return (
    <EntryTransition
      key={message}
      style={[styles.banner, { marginTop: insets.top }]}
    >
      <Card style={[styles.card, { borderColor: color }]}>
        <Icon color={color} size={20} />
        <LiveText style={styles.message} variant="bodyStrong">
          {message}
        </LiveText>
      </Card>
    </EntryTransition>
  );
}

export function BannerHost() {
  return <FlashMessage animated={false} MessageComponent={Banner} />;
}

const styles = StyleSheet.create({
  // The banner covers the header, whose buttons must keep working.
  banner: {
    alignSelf: 'center',
    maxWidth: 480,
    padding: 4,
    pointerEvents: 'none',
    width: '100%',
  },
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: 14 },
  message: { flex: 1 },
});
