import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { useSettings } from '@/context/settings';
import { useInstantFormatter } from '@/hooks/clock/useInstantFormatter';
import { useLocalNow } from '@/hooks/clock/useLocalNow';

import {
  Card,
  Column,
  IconCircle,
  StatusPill,
  Typography,
} from '@/components/atoms';

import { isBackupDue } from '@/domain/backup/backupAge';

export function LastBackupCard() {
  const { lastBackupAt } = useSettings();
  const formatInstant = useInstantFormatter();
  const isDue = isBackupDue(lastBackupAt, useLocalNow().time);
  const tone = isDue ? 'warning' : 'success';
  return (
    <Card>
      <Column gap={8} isCentered>
        <IconCircle
          icon={isDue ? ShieldAlert : ShieldCheck}
          size={72}
          tone={tone}
        />
        <Typography isCentered variant="heading">
          {isDue ? 'Time for a backup' : 'Backed up recently'}
        </Typography>
        <StatusPill
          label={
            lastBackupAt === null
              ? 'No backup yet'
              : `Last backup ${formatInstant(lastBackupAt)}`
          }
          tone={tone}
        />
        <Typography isCentered tone="mutedText" variant="caption">
          Your records are only on this device. Keep each backup somewhere else,
          such as a computer or a USB drive.
        </Typography>
      </Column>
    </Card>
  );
}
