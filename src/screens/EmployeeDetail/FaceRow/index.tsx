import type { Employee } from '@/domain/employees/types';

import ScanFace from 'lucide-react-native/icons/scan-face';
import { useState } from 'react';

import { useServices } from '@/context/services';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { IconCircle } from '@/components/atoms';
import { ListRow } from '@/components/molecules';

import { formatDate } from '@/domain/time/format';
import { getLocalInstant } from '@/services/clock/localNow';

import { FaceSheet } from '../FaceSheet';

export function FaceRow({ employee }: { employee: Employee }) {
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rowProps = { leading: <IconCircle icon={ScanFace} />, title: 'Face' };

  function openEnrolment() {
    setIsSheetOpen(false);
    navigation.navigate('FaceEnrolment', { employeeId: employee.id });
  }

  function describeEnrolment(enrolledAt: number) {
    const { date } = getLocalInstant(enrolledAt, clock.getTimeZone());
    return `Enrolled ${formatDate(date)}`;
  }

  return (
    <>
      {employee.faceEnrolledAt === null ? (
        <ListRow
          {...rowProps}
          hasChevron={false}
          onPress={openEnrolment}
          subtitle="Face not enrolled"
          value="Enrol"
          valueTone="link"
        />
      ) : (
        <ListRow
          {...rowProps}
          onPress={() => setIsSheetOpen(true)}
          subtitle={describeEnrolment(employee.faceEnrolledAt)}
        />
      )}
      {isSheetOpen && (
        <FaceSheet
          employee={employee}
          onClose={() => setIsSheetOpen(false)}
          onEnrol={openEnrolment}
        />
      )}
    </>
  );
}
