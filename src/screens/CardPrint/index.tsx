import type { ScreenProps } from '@/navigation/types';

import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';

import { useCardExport } from '@/hooks/employees/useCardExport';
import { useEmployees } from '@/hooks/employees/useEmployees';

import { Button } from '@/components/atoms';
import { StateMessage } from '@/components/molecules';
import { ExportSheet, QueryContent } from '@/components/organisms';
import { CardCaptureHost } from '@/components/organisms/cards/CardCaptureHost';
import { ScreenLayout } from '@/components/templates';

import { listPrintBatches } from '@/domain/employees/cards';

import { BatchOptions } from './BatchOptions';
import { BatchSummary } from './BatchSummary';

export function CardPrintScreen({ navigation }: ScreenProps<'CardPrint'>) {
  const query = useEmployees();
  const { captureRequest, fileExport, sharePdf } = useCardExport();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const batches = listPrintBatches(query.data ?? []);
  const batch =
    batches.find(({ label }) => label === selectedLabel) ?? batches.at(0);

  return (
    <CardCaptureHost request={captureRequest}>
      <ScreenLayout
        footer={
          batch && (
            <Button
              icon={Printer}
              label="Create PDF"
              onPress={() => sharePdf(batch.employees.map(({ id }) => id))}
            />
          )
        }
        title="Print all cards"
      >
        <QueryContent query={query}>
          {() =>
            batch ? (
              <>
                <BatchSummary batch={batch} />
                {batches.length > 1 && (
                  <BatchOptions
                    batches={batches}
                    onSelect={setSelectedLabel}
                    selectedLabel={batch.label}
                  />
                )}
              </>
            ) : (
              <StateMessage
                icon={Printer}
                message="Cards are printed for active employees, and nobody is active."
                title="No cards to print"
              >
                <Button
                  label="Add employee"
                  onPress={() => navigation.replace('EmployeeForm')}
                />
              </StateMessage>
            )
          }
        </QueryContent>
        <ExportSheet fileExport={fileExport} title="QR cards" />
      </ScreenLayout>
    </CardCaptureHost>
  );
}
