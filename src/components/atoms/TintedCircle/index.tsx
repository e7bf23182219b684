import type { ReactNode } from 'react';
import type { Tone } from '@/assets/theme';

import { useTheme } from '@/context/theme';

import { getTint } from '@/assets/theme';

import { Column } from '../Column';

interface TintedCircleProps {
  children: ReactNode;
  size?: number;
  tone?: Tone;
}

/** A decoration, hidden from screen readers. */
export function TintedCircle({
  children,
  size = 40,
  tone = 'link',
}: TintedCircleProps) {
  const backgroundColor = getTint(useTheme(), tone);
  return (
    <Column
      aria-hidden
      isCentered
      style={{
        backgroundColor,
        borderRadius: size / 2,
        height: size,
        width: size,
      }}
    >
      {children}
    </Column>
  );
}
