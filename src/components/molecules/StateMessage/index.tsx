import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '@/assets/theme';

import { StyleSheet } from 'react-native';

import { useIsCompactHeight } from '@/hooks/app/useIsCompactHeight';

import { Column, IconCircle, Typography } from '@/components/atoms';

interface StateMessageProps {
  /** The buttons for the next action. */
  children?: ReactNode;
  icon: LucideIcon;
  message: string;
  title: string;
  tone?: Tone;
}

/** An empty, error or finished state, centred in the free space. */
export function StateMessage({
  children,
  icon,
  message,
  title,
  tone = 'link',
}: StateMessageProps) {
  const isCompact = useIsCompactHeight();
  return (
    <Column gap={8} isCentered style={styles.container}>
      <IconCircle icon={icon} size={isCompact ? 56 : 88} tone={tone} />
      <Typography
        isCentered
        role="heading"
        style={styles.title}
        variant="heading"
      >
        {title}
      </Typography>
      <Typography isCentered tone="mutedText">
        {message}
      </Typography>
      {children ? (
        <Column gap={8} style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 12, maxWidth: 280, width: '100%' },
  container: {
    alignSelf: 'center',
    flexGrow: 1,
    maxWidth: 360,
    paddingHorizontal: 8,
    paddingVertical: 16,
    width: '100%',
  },
  title: { marginTop: 4 },
});
