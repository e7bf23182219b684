import type { ScreenProps } from '@/navigation/types';

import { useWorkDayDetail } from '@/hooks/attendance/useWorkDayDetail';

import { ErrorState, ListSkeleton } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';

import { BREAK_FORM_TITLE, BreakEditor } from './BreakEditor';

export function BreakFormScreen({ route }: ScreenProps<'BreakForm'>) {
  const { data: detail, error, refetch } = useWorkDayDetail(route.params);
  if (detail?.day) {
    return <BreakEditor day={detail.day} detail={detail} />;
  }
  return (
    <ScreenLayout title={BREAK_FORM_TITLE}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <ListSkeleton rowCount={3} />
      )}
    </ScreenLayout>
  );
}
