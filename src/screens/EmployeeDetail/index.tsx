import type { ScreenProps } from '@/navigation/types';

import UserX from 'lucide-react-native/icons/user-x';

import { useEmployeeOverview } from '@/hooks/employees/useEmployees';

import { LinkButton } from '@/components/atoms';
import { ListCard, Section, StateMessage } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { DeleteAction } from './DeleteAction';
import { DetailSkeleton } from './DetailSkeleton';
import { FaceRow } from './FaceRow';
import { PinRow } from './PinRow';
import { ProfileCard } from './ProfileCard';
import { QrCardRow } from './QrCardRow';
import { RecordsCard } from './RecordsCard';

export function EmployeeDetailScreen({
  navigation,
  route,
}: ScreenProps<'EmployeeDetail'>) {
  const { employeeId } = route.params;
  const query = useEmployeeOverview(employeeId);

  return (
    <ScreenLayout
      headerAction={
        query.data && (
          <LinkButton
            label="Edit"
            onPress={() => navigation.navigate('EmployeeForm', { employeeId })}
          />
        )
      }
      title="Employee"
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(overview) =>
          overview ? (
            <>
              <ProfileCard overview={overview} />
              <Section title="Ways to punch">
                <ListCard>
                  <FaceRow employee={overview.employee} />
                  <QrCardRow employee={overview.employee} />
                  <PinRow employee={overview.employee} />
                </ListCard>
              </Section>
              <RecordsCard overview={overview} />
              <DeleteAction overview={overview} />
            </>
          ) : (
            <StateMessage
              icon={UserX}
              message="Any punches and leave they had are still in your reports."
              title="This employee was deleted"
            />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}
