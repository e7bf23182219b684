import { useLocalNow } from '@/hooks/clock/useLocalNow';

import { Column, Typography } from '@/components/atoms';

import { formatDate } from '@/domain/time/format';

import { LargeTime } from '../LargeTime';

export function CurrentTime() {
  const { date, time, utcOffsetMin } = useLocalNow();
  return (
    <Column gap={0} isCentered>
      <LargeTime rawTime={time} utcOffsetMin={utcOffsetMin} />
      <Typography tone="mutedText">
        {formatDate(date, 'longWeekdayDate')}
      </Typography>
    </Column>
  );
}
