import type { ComponentType } from 'react';
import type { PayRulesHistory } from '@/hooks/payRules/usePayRules';

import { usePayRules } from '@/hooks/payRules/usePayRules';

import { ErrorState, ListSkeleton } from '@/components/molecules';

import { ScreenLayout } from '../ScreenLayout';

export interface RuleFormProps {
  history: PayRulesHistory;
  title: string;
}

interface RuleFormScreenProps {
  form: ComponentType<RuleFormProps>;
  title: string;
}

/** Loads the pay rules, and then shows `form` as the whole screen. */
export function RuleFormScreen({ form: Form, title }: RuleFormScreenProps) {
  const { data: history, error, refetch } = usePayRules();
  if (history) {
    return <Form history={history} title={title} />;
  }
  return (
    <ScreenLayout title={title}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <ListSkeleton rowCount={3} />
      )}
    </ScreenLayout>
  );
}
