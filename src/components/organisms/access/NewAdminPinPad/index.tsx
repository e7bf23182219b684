import KeyRound from 'lucide-react-native/icons/key-round';

import { IconCircle } from '@/components/atoms';
import { NewPinPad } from '@/components/organisms';

import { MAX_PIN_LENGTH } from '@/domain/settings/pins';

interface NewAdminPinPadProps {
  /** A rejection is shown on the pad. */
  onConfirmed: (pin: string) => unknown;
  title: string;
}

export function NewAdminPinPad(props: NewAdminPinPadProps) {
  return (
    <NewPinPad
      {...props}
      emblem={<IconCircle icon={KeyRound} size={64} />}
      prompt={`${MAX_PIN_LENGTH} digits. It protects records, reports and settings.`}
    />
  );
}
