import { createSlice } from '@reduxjs/toolkit';

export const adminSessionSlice = createSlice({
  initialState: {
    /** True while a share sheet, file picker or permission prompt that the app opened is showing. */
    isSystemDialogOpen: false,
    isUnlocked: false,
  },
  name: 'adminSession',
  reducers: {
    closeSystemDialog(state) {
      state.isSystemDialogOpen = false;
    },
    lockAdminSession(state) {
      state.isUnlocked = false;
    },
    openSystemDialog(state) {
      state.isSystemDialogOpen = true;
    },
    unlockAdminSession(state) {
      // A dialog that never reported its result must not exempt the new session from locking.
      state.isSystemDialogOpen = false;
      state.isUnlocked = true;
    },
  },
  selectors: { selectIsUnlocked: (state) => state.isUnlocked },
});

export const { selectIsUnlocked } = adminSessionSlice.selectors;

export const {
  closeSystemDialog,
  lockAdminSession,
  openSystemDialog,
  unlockAdminSession,
} = adminSessionSlice.actions;
