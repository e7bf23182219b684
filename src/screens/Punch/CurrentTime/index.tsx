import { useLocalNow } from '@/hooks/clock/useLocalNow';

import { Column, Typography } from '@/components/atoms';

import { formatDate } from '@/domain/time/format';

import { LargeTime } from '../LargeTime';
import { useTextVariants } from '../useTextVariants';

export function CurrentTime() {
  const { date, time, utcOffsetMin } = useLocalNow();
  const variants = useTextVariants();
  return (
    <Column gap={0} isCentered>
      <LargeTime rawTime={time} utcOffsetMin={utcOffsetMin} />
      <Typography tone="mutedText" variant={variants.detail}>
        {formatDate(date, 'longWeekdayDate')}
      </Typography>
    </Column>
  );
}
