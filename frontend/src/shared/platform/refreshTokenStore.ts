import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "refreshToken";

export interface RefreshTokenStore {
  usesCookie: boolean;
  read(): Promise<string | undefined>;
  /** Without a token, it forgets the stored one. */
  write(token: string | undefined): Promise<void>;
}

export const refreshTokenStore: RefreshTokenStore = {
  usesCookie: false,
  read: async () => (await getItemAsync(KEY)) ?? undefined,
  write: (token) => (token ? setItemAsync(KEY, token) : deleteItemAsync(KEY)),
};
