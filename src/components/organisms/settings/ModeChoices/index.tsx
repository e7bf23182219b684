import type { DeviceMode } from '@/domain/settings/types';

import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';

import { MODE_LABELS } from '@/domain/settings/labels';

import { ChoiceGroup } from '../ChoiceGroup';

const MODE_CHOICES = [
  {
    description: 'One shared device where the whole team clocks in',
    icon: Tablet,
    title: MODE_LABELS.kiosk,
    value: 'kiosk',
  },
  {
    description: 'My own phone, for my own hours and leave',
    icon: Smartphone,
    title: MODE_LABELS.personal,
    value: 'personal',
  },
] as const;

interface ModeChoicesProps {
  onChange: (mode: DeviceMode) => void;
  value: DeviceMode;
}

export function ModeChoices(props: ModeChoicesProps) {
  return <ChoiceGroup {...props} choices={MODE_CHOICES} label="Mode" />;
}
