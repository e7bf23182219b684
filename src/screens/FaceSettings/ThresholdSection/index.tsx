import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import {
  Card,
  Column,
  IconButton,
  LiveText,
  Row,
  StatusPill,
  Typography,
} from '@/components/atoms';
import { Section } from '@/components/molecules';

import {
  DEFAULT_SETTINGS,
  MAX_MATCH_THRESHOLD,
  MIN_MATCH_THRESHOLD,
} from '@/domain/settings/defaults';
import {
  formatMatchThreshold,
  stepMatchThreshold,
} from '@/domain/settings/matchThreshold';

const RATINGS = {
  lenient: {
    label: 'Lenient',
    risk: 'Fewer retries, but someone who looks alike is more likely to be accepted. Enrol a face again before you lower this.',
    tone: 'warning',
  },
  recommended: {
    label: 'Recommended',
    risk: 'Suits most teams. Raise it if two people look alike.',
    tone: 'success',
  },
  stricter: {
    label: 'Stricter',
    risk: 'Mix-ups are less likely, but staff will see “Not recognised” more often, especially in poor light.',
    tone: 'link',
  },
} as const;

function getRating(threshold: number) {
  if (threshold === DEFAULT_SETTINGS.matchThreshold) {
    return RATINGS.recommended;
  }
  return threshold < DEFAULT_SETTINGS.matchThreshold
    ? RATINGS.lenient
    : RATINGS.stricter;
}

interface ThresholdSectionProps {
  onChange: (threshold: number) => void;
  value: number;
}

export function ThresholdSection({ onChange, value }: ThresholdSectionProps) {
  const { label, risk, tone } = getRating(value);
  return (
    <Section title="Match threshold">
      <Typography tone="mutedText" variant="caption">
        How closely a face must match its enrolment.
      </Typography>
      <Card>
        <Row>
          <IconButton
            icon={Minus}
            isDisabled={value <= MIN_MATCH_THRESHOLD}
            label="Lower the threshold"
            onPress={() => onChange(stepMatchThreshold(value, -1))}
            tone="link"
          />
          <Column gap={4} isCentered isFlexible>
            <LiveText isTabular variant="display">
              {formatMatchThreshold(value)}
            </LiveText>
            <StatusPill label={label} tone={tone} />
          </Column>
          <IconButton
            icon={Plus}
            isDisabled={value >= MAX_MATCH_THRESHOLD}
            label="Raise the threshold"
            onPress={() => onChange(stepMatchThreshold(value, 1))}
            tone="link"
          />
        </Row>
        <Typography isCentered tone="mutedText" variant="caption">
          {risk}
        </Typography>
      </Card>
    </Section>
  );
}
