import type { LivenessLevel } from '@/domain/settings/types';

import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';

import { Typography } from '@/components/atoms';
import { Section } from '@/components/molecules';
import { ChoiceGroup } from '@/components/organisms/settings/ChoiceGroup';

import { LIVENESS_LABELS } from '@/domain/settings/labels';

const LIVENESS_CHOICES = [
  {
    description:
      'Asks for a head turn in a random direction. Slower, and a well-timed video can still pass.',
    icon: ShieldCheck,
    title: LIVENESS_LABELS.strict,
    value: 'strict',
  },
  {
    description:
      'Recommended. A natural blink or a head turn is enough, so a video of someone can pass.',
    icon: Shield,
    title: LIVENESS_LABELS.standard,
    value: 'standard',
  },
  {
    description:
      'Fastest, but anyone holding up a colleague’s photo can punch for them.',
    icon: ShieldOff,
    title: LIVENESS_LABELS.off,
    value: 'off',
  },
] as const;

interface LivenessSectionProps {
  onChange: (level: LivenessLevel) => void;
  value: LivenessLevel;
}

export function LivenessSection(props: LivenessSectionProps) {
  return (
    <Section title="Photo check">
      <Typography tone="mutedText" variant="caption">
        Tells a real person from a held-up photo.
      </Typography>
      <ChoiceGroup {...props} choices={LIVENESS_CHOICES} label="Photo check" />
    </Section>
  );
}
