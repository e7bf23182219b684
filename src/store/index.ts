import { configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import { adminSessionSlice } from './adminSession';

export function createAppStore() {
  return configureStore({
    reducer: { adminSession: adminSessionSlice.reducer },
  });
}

type AppStore = ReturnType<typeof createAppStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector =
  useSelector.withTypes<ReturnType<AppStore['getState']>>();
