import type { GrantUsage } from '@/domain/leave/grantUsage';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';

import { useTheme } from '@/context/theme';
import { useSetGrantListExpanded } from '@/hooks/leave/useLeaveMutations';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { Column, LinkButton, Row, StatusPill } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';

import { formatDate } from '@/domain/time/format';
import { formatCount } from '@/utils/text';

interface GrantListProps {
  employeeId: string;
  grants: GrantUsage[];
  isEditable: boolean;
  isExpanded: boolean;
  today: string;
}

function GrantStatus({ grant, today }: { grant: GrantUsage; today: string }) {
  if (grant.expiresOn < today) {
    return <StatusPill label="Expired" tone="mutedText" />;
  }
  if (grant.grantedOn > today) {
    return <StatusPill label="Upcoming" tone="link" />;
  }
  return (
    <StatusPill
      label={`${grant.remainingDays} left`}
      tone={grant.remainingDays > 0 ? 'success' : 'mutedText'}
    />
  );
}

export function GrantList({
  employeeId,
  grants,
  isEditable,
  isExpanded,
  today,
}: GrantListProps) {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const expandMutation = useSetGrantListExpanded(employeeId);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const openGrantForm = (grant?: GrantUsage) =>
    navigation.navigate('GrantForm', { employeeId, grant });
  const visibleGrants = isExpanded ? [...grants].reverse() : [];

  return (
    <ListCard>
      <Row>
        <Column isFlexible>
          <ListRow
            aria-expanded={isExpanded}
            hasChevron={false}
            onPress={() => expandMutation.mutate(!isExpanded)}
            title={`Grants (${grants.length})`}
            trailing={<Chevron color={colors.mutedText} size={20} />}
          />
        </Column>
        {isEditable && (
          <LinkButton
            accessibilityLabel="Add a grant"
            label="Add"
            onPress={openGrantForm}
          />
        )}
      </Row>
      {visibleGrants.map((grant) => (
        <ListRow
          key={grant.id}
          onPress={isEditable ? () => openGrantForm(grant) : undefined}
          subtitle={`${formatDate(grant.grantedOn)} – ${formatDate(grant.expiresOn)}`}
          title={`${formatCount(grant.days, 'day')} · ${grant.usedDays} used`}
          trailing={<GrantStatus grant={grant} today={today} />}
        />
      ))}
      {isExpanded && grants.length === 0 && (
        <ListRow
          subtitle={
            isEditable
              ? 'Add one to give this person days of paid leave.'
              : 'Days of paid leave are granted in Admin, under Leave.'
          }
          title="No grants yet"
        />
      )}
    </ListCard>
  );
}
