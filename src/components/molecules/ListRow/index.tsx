import type { ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';
import type { Tone } from '@/assets/theme';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/context/theme';

import { Column, Row, Touchable, Typography } from '@/components/atoms';

export interface ListRowProps extends AccessibilityProps {
  /** The default is true for a row with `onPress`. */
  hasChevron?: boolean;
  leading?: ReactNode;
  onPress?: () => unknown;
  subtitle?: string;
  title: string;
  /** Shown before `value`. It must not be pressable when the row is. */
  trailing?: ReactNode;
  value?: string;
  valueTone?: Tone;
}

export function ListRow({
  hasChevron,
  leading,
  onPress,
  subtitle,
  title,
  trailing,
  value,
  valueTone = 'text',
  ...accessibilityProps
}: ListRowProps) {
  const { colors } = useTheme();
  const content = (
    <Row style={styles.row}>
      {leading}
      <Column gap={0} isFlexible>
        <Typography numberOfLines={3} variant="bodyStrong">
          {title}
        </Typography>
        {subtitle ? (
          <Typography tone="mutedText" variant="caption">
            {subtitle}
          </Typography>
        ) : null}
      </Column>
      {trailing}
      {value ? (
        <Typography
          isTabular
          style={styles.value}
          tone={valueTone}
          variant={valueTone === 'mutedText' ? 'caption' : 'bodyStrong'}
        >
          {value}
        </Typography>
      ) : null}
      {(hasChevron ?? onPress !== undefined) && (
        <ChevronRight color={colors.mutedText} size={18} />
      )}
    </Row>
  );
  return onPress ? (
    <Touchable {...accessibilityProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 10 },
  value: { maxWidth: '50%', textAlign: 'right' },
});
