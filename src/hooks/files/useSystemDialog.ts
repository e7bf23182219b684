import { useCallback } from 'react';

import { useAppDispatch } from '@/store';
import { closeSystemDialog, openSystemDialog } from '@/store/adminSession';

/**
 * Returns a function that runs a share sheet or a file picker. Android moves the
 * app to the background for these, which would otherwise end the admin session.
 */
export function useSystemDialog() {
  const dispatch = useAppDispatch();
  return useCallback(
    async <Result>(showDialog: () => Promise<Result>) => {
      dispatch(openSystemDialog());
      try {
        return await showDialog();
      } finally {
        dispatch(closeSystemDialog());
      }
    },
    [dispatch],
  );
}
