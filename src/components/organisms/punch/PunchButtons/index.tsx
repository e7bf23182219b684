import type { PunchType } from '@/domain/attendance/types';

import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';
import { useAppSelector } from '@/store';
import { selectBusyType } from '@/store/punchFlow/selectors';

import { Button } from '@/components/atoms';

import { PUNCH_ACTION_LABELS } from '@/domain/attendance/labels';
import { PUNCH_TYPES } from '@/domain/attendance/types';

/** Below this window width, at the default text size, an icon would wrap its label. */
const MIN_WIDTH_FOR_ICONS = 360;

const ICONS = { in: LogIn, out: LogOut };

interface PunchButtonsProps {
  isDisabled?: boolean;
  /** Stacks taller buttons, for a tablet's side panel. */
  isStacked?: boolean;
  onPress: (type: PunchType) => void;
}

export function PunchButtons({
  isDisabled,
  isStacked = false,
  onPress,
}: PunchButtonsProps) {
  const { fontScale, width } = useWindowDimensions();
  const busyType = useAppSelector(selectBusyType);
  const rowButtonStyle = useIsCompactHeight()
    ? styles.compactButton
    : styles.regularButton;
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const rowLabelVariant = hasIcons ? 'heading' : 'header';

  return (
    <View style={isStacked ? styles.column : styles.row}>
      {PUNCH_TYPES.map((type) => (
        <Button
          icon={hasIcons ? ICONS[type] : undefined}
          isBusy={hasIcons && busyType === type}
          isDisabled={isDisabled}
          key={type}
          label={PUNCH_ACTION_LABELS[type]}
          labelVariant={isStacked ? 'title' : rowLabelVariant}
          onPress={() => onPress(type)}
          style={[
            isStacked ? styles.stackedButton : rowButtonStyle,
            busyType !== null && busyType !== type && styles.unselected,
          ]}
          variant={type === 'in' ? 'clockIn' : 'primary'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 16 },
  compactButton: { flex: 1, minHeight: 56, paddingHorizontal: 4 },
  regularButton: { flex: 1, minHeight: 76, paddingHorizontal: 4 },
  row: { flexDirection: 'row', gap: 12 },
  stackedButton: { minHeight: 100 },
  unselected: { opacity: 0.5 },
});
