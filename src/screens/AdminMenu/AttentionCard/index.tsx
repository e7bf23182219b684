import type { Dashboard } from '@/services/dashboard/loadDashboard';

import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useAppNavigation } from '@/navigation/useAppNavigation';

import { IconCircle } from '@/components/atoms';
import { ListCard, ListRow } from '@/components/molecules';

import { listProblems, listSuggestions } from './attentionItems';

export function AttentionCard({ dashboard }: { dashboard: Dashboard }) {
  const navigation = useAppNavigation();
  const problems = listProblems(dashboard);
  return (
    <ListCard>
      {problems.length === 0 && (
        <ListRow
          leading={<IconCircle icon={CircleCheck} tone="success" />}
          subtitle="Nothing to fix before payroll"
          title="All clear"
        />
      )}
      {[...problems, ...listSuggestions(dashboard)].map(
        ({ icon, openFix, subtitle, title, tone }) => (
          <ListRow
            key={title}
            leading={<IconCircle icon={icon} tone={tone} />}
            onPress={() => openFix(navigation)}
            subtitle={subtitle}
            title={title}
          />
        ),
      )}
    </ListCard>
  );
}
