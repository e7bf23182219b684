import Download from 'lucide-react-native/icons/download';

import { useServices } from '@/context/services';
import { useFileExport } from '@/hooks/files/useFileExport';

import { Card, Column, IconCircle, Typography } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';
import { ExportSheet } from '@/components/organisms';

import {
  MAX_ROSTER_MB,
  MAX_ROSTER_ROW_COUNT,
} from '@/domain/employees/roster/limits';
import { writeRosterTemplate } from '@/services/employees/rosterFiles';
import { formatNumber } from '@/utils/text';

import { ExampleTable } from '../ExampleTable';

export function FormatGuide() {
  const services = useServices();
  const fileExport = useFileExport({ isSharedAtOnce: false });
  return (
    <>
      <Card>
        <Column gap={4}>
          <Typography variant="bodyStrong">One row for each person</Typography>
          <Typography tone="mutedText" variant="caption">
            Each needs a code and a name. Leave is optional, and other columns
            are ignored, so an export from your payroll system usually works as
            it is.
          </Typography>
        </Column>
        <ExampleTable />
        <Typography tone="mutedText" variant="caption">
          Up to {formatNumber(MAX_ROSTER_ROW_COUNT)} rows and {MAX_ROSTER_MB}{' '}
          MB. You’ll see a preview before anyone is added.
        </Typography>
      </Card>
      <ListCard>
        <ListRow
          leading={<IconCircle icon={Download} />}
          onPress={() =>
            fileExport.startExport(() => writeRosterTemplate(services))
          }
          subtitle="A CSV file with these headings"
          title="Get the template"
        />
      </ListCard>
      <ExportSheet fileExport={fileExport} title="Template" />
    </>
  );
}
