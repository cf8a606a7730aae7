import type { Language } from "@rainpot/contract/core";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";
import { deviceLanguage } from "../../shared/i18n/i18n";

export const THEMES = ["device", "light", "dark"] as const;

export interface Preferences {
  language: Language | "device";
  theme: (typeof THEMES)[number];
}

const initialState: Preferences = { language: "device", theme: "device" };

/** These belong to the device, so they outlast a sign-out. */
export const preferences = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferred: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferred } = preferences.actions;

export const usePreferences = () =>
  useSelector((state: { preferences: Preferences }) => state.preferences);

export const languageFor = (preference: Preferences["language"]) =>
  preference === "device" ? deviceLanguage : preference;
