export type ReportRoutes = {
  MyRecords: undefined;
  Reports: undefined;
};

export const reportScreens = { admin: null, personal: null };
