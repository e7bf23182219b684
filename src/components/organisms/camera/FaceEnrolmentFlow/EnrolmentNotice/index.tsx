import ImageOff from 'lucide-react-native/icons/image-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Column, IconCircle, Typography } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';

const NOTICE_ITEMS = [
  {
    icon: ImageOff,
    subtitle:
      'Only measurements of your face, to confirm that it’s you when you punch.',
    title: 'No photos are kept',
  },
  {
    icon: ShieldCheck,
    subtitle:
      'Face data is never sent online. It leaves this device only in an encrypted backup.',
    title: 'Encrypted on this device',
  },
  {
    icon: QrCode,
    subtitle:
      'You can use a QR card or PIN instead, and have your face data removed at any time.',
    title: 'It’s your choice',
  },
];

export function EnrolmentNotice({ name }: { name: string }) {
  return (
    <>
      <Column gap={8} isCentered>
        <IconCircle icon={ScanFace} size={72} />
        <Typography isCentered role="heading" variant="title">
          Clock in with your face
        </Typography>
        <Typography isCentered tone="mutedText">
          For {name} to read and agree to. Enrolling takes about ten seconds.
        </Typography>
      </Column>
      <ListCard>
        {NOTICE_ITEMS.map(({ icon, subtitle, title }) => (
          <ListRow
            key={title}
            leading={<IconCircle icon={icon} />}
            subtitle={subtitle}
            title={title}
          />
        ))}
      </ListCard>
    </>
  );
}
