import ImageOff from 'lucide-react-native/icons/image-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Share2 from 'lucide-react-native/icons/share-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import {
  BrandMark,
  Card,
  Column,
  IconCircle,
  Typography,
} from '@/components/atoms';
import { ListCard, ListRow, Section } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';

import { APP_VERSION } from '@/appVersion';

import { LicenceList } from './LicenceList';

const PRIVACY_STATEMENTS = [
  {
    icon: WifiOff,
    subtitle:
      'Clockface has no account and no tracking, and never uses the internet.',
    title: 'Everything stays on this device',
  },
  {
    icon: ImageOff,
    subtitle:
      'Camera images are checked and discarded. Nothing is kept about a face that isn’t recognised.',
    title: 'No photos are stored',
  },
  {
    icon: LockKeyhole,
    subtitle:
      'An enrolled face is a set of numbers, encrypted with AES-256. It’s optional, and can be removed at any time.',
    title: 'Face data is encrypted',
  },
  {
    icon: Share2,
    subtitle:
      'Only the reports, cards and backups that you share. Backups include face data, encrypted with your passphrase.',
    title: 'You choose what leaves',
  },
];

export function AboutScreen() {
  return (
    <ScreenLayout title="About">
      <Card>
        <Column isCentered>
          <BrandMark size={64} />
          <Column gap={0} isCentered>
            <Typography variant="heading">Clockface</Typography>
            <Typography tone="mutedText" variant="caption">
              Version {APP_VERSION}
            </Typography>
          </Column>
        </Column>
      </Card>
      <Section title="Privacy">
        <ListCard>
          {PRIVACY_STATEMENTS.map(({ icon, subtitle, title }) => (
            <ListRow
              key={title}
              leading={<IconCircle icon={icon} tone="success" />}
              subtitle={subtitle}
              title={title}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Model and font licences">
        <LicenceList />
      </Section>
    </ScreenLayout>
  );
}
