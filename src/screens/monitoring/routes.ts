export type MonitoringRoutes = {
  Monitoring: undefined;
};
