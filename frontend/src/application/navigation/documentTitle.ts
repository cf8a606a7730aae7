import type { DocumentTitleOptions } from "@react-navigation/native";
import { i18n } from "../../shared/i18n/i18n";

export const documentTitle: DocumentTitleOptions = {
  formatter: (options: { title?: string } = {}) =>
    options.title ? i18n.t("pageTitle", { title: options.title }) : i18n.t("appName"),
};
