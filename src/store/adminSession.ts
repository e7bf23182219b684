import { createSlice } from '@reduxjs/toolkit';

export const adminSessionSlice = createSlice({
  initialState: {
    /** True while a share sheet or file picker that the app opened is showing. */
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
      state.isUnlocked = true;
    },
  },
});

export const {
  closeSystemDialog,
  lockAdminSession,
  openSystemDialog,
  unlockAdminSession,
} = adminSessionSlice.actions;
