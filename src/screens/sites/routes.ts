export type SiteRoutes = {
  Sites: undefined;
};
