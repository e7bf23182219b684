import type { RuleChange } from '@/domain/payRules/versions';
import type { PayRulesHistory } from '@/hooks/payRules/usePayRules';
import type { RuleChangeFlow } from '@/hooks/payRules/useRuleChange';

import { ProgressTrack } from '@/components/atoms';
import { ListCard, ListRow, Notice } from '@/components/molecules';
import { ConfirmDialog } from '@/components/organisms';

import { formatRuleValue, RULE_LABELS } from '@/domain/payRules/labels';
import {
  listDifferentRules,
  listOverwrittenRules,
} from '@/domain/payRules/versions';
import { formatDate } from '@/domain/time/format';
import { formatCount } from '@/utils/text';

interface BackdateDialogProps {
  change: RuleChange;
  changedDayCount: number;
  flow: RuleChangeFlow;
  history: PayRulesHistory;
}

function describeChangedDays(dayCount: number): string {
  return dayCount === 0
    ? 'No recorded day changes.'
    : `This changes ${formatCount(dayCount, 'recorded day')}. Reports that you already exported for those days will no longer match.`;
}

/** Confirms a back-dated change. It lists every overwritten rule, including those that the user did not edit. */
export function BackdateDialog({
  change,
  changedDayCount,
  flow,
  history,
}: BackdateDialogProps) {
  const { saveMutation } = flow;
  const newRules = { ...history.currentRules, ...change.values };
  const editedNames = listDifferentRules(history.currentRules, newRules);
  const overwrittenRules = listOverwrittenRules(history.versions, change);
  const uneditedLabels = overwrittenRules
    .filter(({ name }) => !editedNames.includes(name))
    .map(({ name }) => `“${RULE_LABELS[name]}”`);

  return (
    <ConfirmDialog
      confirmLabel="Apply"
      message={describeChangedDays(changedDayCount)}
      mutation={saveMutation}
      onCancel={flow.cancelChange}
      onConfirm={() => saveMutation.mutate(change)}
      title={`Apply from ${formatDate(change.effectiveFrom)}?`}
    >
      {saveMutation.isPending && (
        <ProgressTrack
          fraction={flow.progress}
          label="Updating recorded days"
        />
      )}
      {uneditedLabels.length > 0 && (
        <Notice
          message={`This also back-dates what you didn’t edit just now: ${uneditedLabels.join(', ')}.`}
          tone="warning"
        />
      )}
      {overwrittenRules.length > 0 && (
        <ListCard>
          {overwrittenRules.map(({ name, oldVersions }) => {
            const oldValues = new Set(
              oldVersions.map((version) => formatRuleValue(name, version)),
            );
            return (
              <ListRow
                key={name}
                subtitle={`Was: ${[...oldValues].join(', then ')}`}
                title={`${RULE_LABELS[name]}: ${formatRuleValue(name, newRules)}`}
              />
            );
          })}
        </ListCard>
      )}
    </ConfirmDialog>
  );
}
