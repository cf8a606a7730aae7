export type ProfileRoutes = {
  Profile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  VerifyEmail: { code?: string } | undefined;
  HowItWorks: undefined;
};
