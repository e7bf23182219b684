import type { ScreenProps } from '@/navigation/types';

import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import { useRecordCounts } from '@/hooks/backup/useRecordCounts';

import { Button, Card, IconCircle, Typography } from '@/components/atoms';
import {
  ListCard,
  ListRow,
  ListSkeleton,
  Section,
  StatRow,
} from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { formatNumber } from '@/utils/text';

import { LastBackupCard } from './LastBackupCard';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>) {
  const countsQuery = useRecordCounts();
  return (
    <ScreenLayout
      footer={
        <Button
          label="Back up now"
          onPress={() => navigation.navigate('BackupExport')}
        />
      }
      title="Backup"
    >
      <LastBackupCard />
      <Section title="On this device">
        <QueryContent
          query={countsQuery}
          skeleton={<ListSkeleton rowCount={2} />}
        >
          {({ employeeCount, faceCount, punchCount }) => (
            <Card>
              <StatRow
                stats={[
                  { label: 'Employees', value: formatNumber(employeeCount) },
                  { label: 'Faces', value: formatNumber(faceCount) },
                  { label: 'Punches', value: formatNumber(punchCount) },
                ]}
              />
              <Typography tone="mutedText" variant="caption">
                A backup is one encrypted file with all of this, plus leave,
                cards, PINs and settings.
              </Typography>
            </Card>
          )}
        </QueryContent>
      </Section>
      <Section title="Restore or move to this device">
        <ListCard>
          <ListRow
            leading={<IconCircle icon={ArchiveRestore} />}
            onPress={() => navigation.navigate('BackupImport')}
            subtitle="You’ll see a summary before anything is replaced"
            title="Import a backup"
          />
        </ListCard>
      </Section>
    </ScreenLayout>
  );
}
