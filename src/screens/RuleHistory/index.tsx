import type { PayRules } from '@/domain/attendance/payRules';

import { usePayRules } from '@/hooks/payRules/usePayRules';

import { Typography } from '@/components/atoms';
import { ListCard, ListRow, Section } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ScreenLayout } from '@/components/templates';

import { formatRuleValue, RULE_LABELS } from '@/domain/payRules/labels';
import { listDifferentRules, RULE_NAMES } from '@/domain/payRules/versions';
import { formatDate } from '@/domain/time/format';

/** The first version lists every rule, and a later one only the rules that it changed. */
function renderVersion(version: PayRules, index: number, versions: PayRules[]) {
  const isFirst = index === 0;
  const names = isFirst
    ? RULE_NAMES
    : listDifferentRules(versions[index - 1], version);
  return (
    <Section
      key={version.effectiveFrom}
      title={`From ${isFirst ? 'the start' : formatDate(version.effectiveFrom)}`}
    >
      <ListCard>
        {names.map((name) => (
          <ListRow
            key={name}
            title={RULE_LABELS[name]}
            value={formatRuleValue(name, version)}
            valueTone="mutedText"
          />
        ))}
      </ListCard>
    </Section>
  );
}

export function RuleHistoryScreen() {
  const query = usePayRules();
  return (
    <ScreenLayout title="Rule history">
      <Typography tone="mutedText">
        Each day is counted with the rules that applied on that day.
      </Typography>
      <QueryContent query={query}>
        {({ versions }) => versions.map(renderVersion).reverse()}
      </QueryContent>
    </ScreenLayout>
  );
}
