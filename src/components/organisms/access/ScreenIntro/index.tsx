import type { ReactNode } from 'react';

import { Column, Typography } from '@/components/atoms';

interface ScreenIntroProps {
  /** Shown above the title. */
  emblem?: ReactNode;
  message: string;
  title: string;
}

/** The large question or instruction that starts a step. */
export function ScreenIntro({ emblem, message, title }: ScreenIntroProps) {
  return (
    <Column gap={20}>
      {emblem}
      <Column gap={8}>
        <Typography role="heading" variant="title">
          {title}
        </Typography>
        <Typography tone="mutedText">{message}</Typography>
      </Column>
    </Column>
  );
}
