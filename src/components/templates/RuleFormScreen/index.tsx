import type { ComponentType } from 'react';
import type { PayRulesHistory } from '@/hooks/payRules/usePayRules';

import { usePayRules } from '@/hooks/payRules/usePayRules';

import { QueryScreen } from '../QueryScreen';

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
  const query = usePayRules();

  return (
    <QueryScreen query={query} title={title}>
      {(history) => <Form history={history} title={title} />}
    </QueryScreen>
  );
}
