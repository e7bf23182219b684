import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { adminSessionSlice } from './adminSession';
import { punchFlowSlice } from './punchFlow/slice';

export function createAppStore() {
  return configureStore({
    // These development checks would traverse the state for every camera frame.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
    reducer: {
      adminSession: adminSessionSlice.reducer,
      punchFlow: punchFlowSlice.reducer,
    },
  });
}

export type AppStore = ReturnType<typeof createAppStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector =
  useSelector.withTypes<ReturnType<AppStore['getState']>>();
export const useAppStore = useStore.withTypes<AppStore>();
