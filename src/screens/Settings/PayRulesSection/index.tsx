import type { PayRules } from '@/domain/attendance/payRules';

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import History from 'lucide-react-native/icons/history';
import Timer from 'lucide-react-native/icons/timer';

import { usePayRules } from '@/hooks/payRules/usePayRules';

import { ListCard, ListSkeleton, Section } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';

import {
  formatRuleValue,
  summarizeOvertime,
  summarizeRounding,
} from '@/domain/payRules/labels';
import { formatDate } from '@/domain/time/format';

import { SettingsRow } from '../SettingsRow';

function summarizeHistory(versions: PayRules[]): string {
  const latestChange = versions.slice(1).at(-1);
  return latestChange
    ? `Latest rules from ${formatDate(latestChange.effectiveFrom)}`
    : 'The same rules for all days';
}

export function PayRulesSection() {
  const query = usePayRules();
  return (
    <Section title="Pay rules">
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={4} />}>
        {({ currentRules, versions }) => (
          <ListCard>
            <SettingsRow
              icon={Timer}
              routeName="RoundingRules"
              subtitle={summarizeRounding(currentRules)}
              title="Rounding and breaks"
            />
            <SettingsRow
              icon={ClockPlus}
              routeName="OvertimeRules"
              subtitle={summarizeOvertime(currentRules)}
              title="Overtime"
            />
            <SettingsRow
              icon={CalendarClock}
              routeName="LeaveDayRules"
              subtitle={formatRuleValue('leaveDayHours', currentRules)}
              title="Leave-day hours"
            />
            <SettingsRow
              icon={History}
              routeName="RuleHistory"
              subtitle={summarizeHistory(versions)}
              title="Rule history"
            />
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
