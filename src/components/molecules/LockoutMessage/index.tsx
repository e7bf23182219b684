import { Column, LiveText, Typography } from '@/components/atoms';

import { formatCountdown } from '@/domain/time/format';

interface LockoutMessageProps {
  secondCount: number;
  title: string;
}

export function LockoutMessage({ secondCount, title }: LockoutMessageProps) {
  return (
    <Column gap={0}>
      <LiveText isCentered tone="danger" variant="bodyStrong">
        {title}
      </LiveText>
      <Typography isCentered isTabular tone="mutedText">
        Try again in {formatCountdown(secondCount)}
      </Typography>
    </Column>
  );
}
