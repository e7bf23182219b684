import type { ReactNode } from 'react';

import { Column, Typography } from '@/components/atoms';

export function Section({
  children,
  title,
}: {
  children?: ReactNode;
  title: string;
}) {
  return (
    <Column gap={8}>
      <Typography role="heading" tone="mutedText" variant="captionStrong">
        {title}
      </Typography>
      {children}
    </Column>
  );
}
