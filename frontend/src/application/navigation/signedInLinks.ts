import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from "@react-navigation/native";
import { APP_PATH } from "../../shared/config";
import { linkPrefixes } from "./linkPrefixes";
import { stackScreens } from "./stackScreens";

const SIGNED_OUT_PATHS = ["", "sign-in", "sign-up"];

const config = {
  path: APP_PATH,
  screens: {
    Stack: {
      screens: {
        ...Object.fromEntries(stackScreens.map(([name, { path }]) => [name, path])),
        MyPools: { path: "pools", alias: SIGNED_OUT_PATHS },
        Pool: {
          path: "pools/:poolId",
          screens: { Overview: "", Members: "members", Discussion: "discussion" },
        },
      },
    },
  },
} as LinkingOptions<ParamListBase>["config"];

export const signedInLinks = { prefixes: linkPrefixes, config };

export const stateForPath = (path: string) => getStateFromPath(`${APP_PATH}/${path}`, config);
