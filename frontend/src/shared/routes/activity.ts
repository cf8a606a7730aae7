export type ActivityRoutes = {
  Activity: undefined;
};
