import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';

import { countRecords } from '@/data/backupRepository';

export function useRecordCounts() {
  const { database } = useServices();
  return useScreenQuery({
    queryFn: () => countRecords(database),
    queryKey: ['backup', 'recordCounts'],
  });
}
