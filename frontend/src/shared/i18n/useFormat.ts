import { useTranslation } from "react-i18next";
import { formatsFor } from "./i18n";

export type Format = ReturnType<typeof formatsFor>;

export const useFormat = (): Format => formatsFor(useTranslation().i18n.language);
