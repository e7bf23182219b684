import type { ImportPlan } from '@/domain/employees/roster/planImport';

import Check from 'lucide-react-native/icons/check';
import Printer from 'lucide-react-native/icons/printer';
import ScanFace from 'lucide-react-native/icons/scan-face';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Button } from '@/components/atoms';
import { Notice, StateMessage } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';

import { formatCount } from '@/utils/text';

const MAX_LISTED_LINE_COUNT = 10;

function describeOmittedRows({ errors }: ImportPlan): string {
  const lines = errors
    .slice(0, MAX_LISTED_LINE_COUNT)
    .map(({ line }) => line)
    .join(', ');
  const ellipsis = errors.length > MAX_LISTED_LINE_COUNT ? '…' : '';
  return errors.length === 1
    ? `Line ${lines} was left out. Fix it and import the list again.`
    : `${formatCount(errors.length, 'row')} were left out (lines ${lines}${ellipsis}). Fix them and import the list again.`;
}

export function ResultStep({ plan }: { plan: ImportPlan }) {
  const navigation = useAppNavigation();
  return (
    <ScreenLayout
      footer={
        <Button
          label="Done"
          onPress={() => navigation.goBack()}
          variant="secondary"
        />
      }
      title="Import employees"
    >
      {plan.errors.length > 0 && (
        <Notice message={describeOmittedRows(plan)} tone="warning" />
      )}
      <StateMessage
        icon={Check}
        message="Now give them a way to punch: print their QR cards, or enrol their faces one after another."
        title={`${formatCount(plan.newEntries.length, 'employee')} added`}
        tone="success"
      >
        <Button
          icon={Printer}
          label="Print all cards"
          onPress={() => navigation.replace('CardPrint')}
        />
        <Button
          icon={ScanFace}
          label="Enrol next"
          onPress={() => navigation.replace('TeamEnrolment')}
          variant="secondary"
        />
      </StateMessage>
    </ScreenLayout>
  );
}
