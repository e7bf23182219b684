import type { ScreenProps } from '@/navigation/types';

import { useWorkDayDetail } from '@/hooks/attendance/useWorkDayDetail';

import { QueryScreen } from '@/components/templates';

import { BREAK_FORM_TITLE, BreakEditor } from './BreakEditor';

export function BreakFormScreen({ route }: ScreenProps<'BreakForm'>) {
  const query = useWorkDayDetail(route.params);

  return (
    <QueryScreen query={query} title={BREAK_FORM_TITLE}>
      {(detail) =>
        detail.day && <BreakEditor day={detail.day} detail={detail} />
      }
    </QueryScreen>
  );
}
