export type BackupRoutes = {
  Backup: undefined;
  SetupRestore: undefined;
};

export const backupScreens = { admin: null, setup: null };
