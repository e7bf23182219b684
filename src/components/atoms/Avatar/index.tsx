import type { Tone } from '@/assets/theme';

import { TintedCircle } from '../TintedCircle';
import { Typography } from '../Typography';

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

/** Returns the first letters of the first and last words of `name`. */
function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, size = 40, tone = 'link' }: AvatarProps) {
  return (
    <TintedCircle size={size} tone={tone}>
      <Typography
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
        tone={tone}
        variant="bodyStrong"
      >
        {getInitials(name)}
      </Typography>
    </TintedCircle>
  );
}
