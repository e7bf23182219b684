import type { ReactNode } from 'react';

import { Column, LiveText, Typography } from '@/components/atoms';

export interface FieldTextProps {
  errorMessage?: string;
  /** Shown below the input while there is no error. */
  hint?: string;
  label: string;
}

/** Puts a label above an input, and its error or hint below. */
export function LabelledField({
  children,
  errorMessage,
  hint,
  label,
}: FieldTextProps & { children: ReactNode }) {
  return (
    <Column gap={4}>
      <Typography aria-hidden tone="mutedText" variant="captionStrong">
        {label}
      </Typography>
      {children}
      {errorMessage ? (
        <LiveText tone="danger" variant="caption">
          {errorMessage}
        </LiveText>
      ) : null}
      {hint && !errorMessage ? (
        <Typography tone="mutedText" variant="caption">
          {hint}
        </Typography>
      ) : null}
    </Column>
  );
}
