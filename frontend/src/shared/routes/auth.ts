import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** `next` is the path that someone asked for before signing in. It travels in the address. */
type Onward = { next?: string };

export type AuthRoutes = {
  SignIn: Onward | undefined;
  SignUp: Onward | undefined;
  ResetPassword: (Onward & { email?: string; code?: string }) | undefined;
  HowItWorks: Onward | undefined;
  Invitation: { code: string };
  ServerAddress: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
