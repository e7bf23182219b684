import type { UnrecordedPunchResult } from '@/domain/punch/resultMessages';
import type { PunchRequest } from '@/domain/punch/types';

import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { useServices } from '@/context/services';

import { Column, LiveText, Typography } from '@/components/atoms';

import { describeUnrecordedResult } from '@/domain/punch/resultMessages';

import { ResultEmblem } from '../ResultEmblem';
import { useTextVariants } from '../useTextVariants';

const EMBLEMS = {
  already_in: { icon: CircleQuestionMark, tone: 'warning' },
  duplicate: { icon: ClockCheck, tone: 'warning' },
  failed: { icon: X, tone: 'danger' },
  refused: { icon: X, tone: 'danger' },
} as const;

interface UnrecordedResultProps {
  request: PunchRequest;
  result: UnrecordedPunchResult;
}

export function UnrecordedResult({ request, result }: UnrecordedResultProps) {
  const { uses24HourClock } = useServices();
  const variants = useTextVariants();
  const { detail, headline } = describeUnrecordedResult(
    request,
    result,
    uses24HourClock(),
  );
  const { icon, tone } = EMBLEMS[result.status];
  const hasName = result.status !== 'failed';
  return (
    <Column gap={16} isCentered>
      <ResultEmblem icon={icon} tone={tone} />
      <Column gap={8} style={styles.text}>
        {hasName && (
          <Typography isCentered numberOfLines={3} variant={variants.name}>
            {result.employeeName}
          </Typography>
        )}
        <LiveText
          aria-label={`${headline} ${detail}`}
          isCentered
          tone={tone}
          variant={hasName ? variants.status : variants.name}
        >
          {headline}
        </LiveText>
        <Typography isCentered tone="mutedText" variant={variants.detail}>
          {detail}
        </Typography>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '92%' },
});
