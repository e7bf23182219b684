import type { ScreenProps } from '@/navigation/types';

import { useCardExport } from '@/hooks/employees/useCardExport';
import { useEmployee } from '@/hooks/employees/useEmployees';

import { Button } from '@/components/atoms';
import { ButtonRow } from '@/components/molecules';
import { ExportSheet, QueryContent } from '@/components/organisms';
import { CardCaptureHost } from '@/components/organisms/cards/CardCaptureHost';
import { ScreenLayout } from '@/components/templates';

import { CardPreview } from './CardPreview';
import { ReplaceButton } from './ReplaceButton';

/** Shows a card that has been issued. */
export function EmployeeCardScreen({ route }: ScreenProps<'EmployeeCard'>) {
  const { employeeId } = route.params;
  const query = useEmployee(employeeId);
  const { captureRequest, fileExport, shareImage } = useCardExport();
  const holder = query.data?.qrToken
    ? { ...query.data, qrToken: query.data.qrToken }
    : null;

  return (
    <CardCaptureHost request={captureRequest}>
      <ScreenLayout
        footer={
          holder && (
            <ButtonRow>
              <ReplaceButton employeeId={employeeId} />
              <Button label="Share card" onPress={() => shareImage(holder)} />
            </ButtonRow>
          )
        }
        title="QR card"
      >
        <QueryContent query={query} skeleton={<CardPreview holder={null} />}>
          {() => <CardPreview holder={holder} />}
        </QueryContent>
        <ExportSheet fileExport={fileExport} title="Share card" />
      </ScreenLayout>
    </CardCaptureHost>
  );
}
