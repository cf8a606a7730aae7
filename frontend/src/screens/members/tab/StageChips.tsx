import type { PoolProgress } from "@rainpot/contract/members";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "../../../shared/theme/metrics";
import { Chips } from "../../../shared/ui/Chips";
import { filtersFor, type Filter } from "./headcount";

interface Props {
  progress: PoolProgress;
  value: Filter;
  onChange: (filter: Filter) => void;
}

export const StageChips = memo(function StageChips({ progress, value, onChange }: Props) {
  const { t } = useTranslation("members");
  const options = filtersFor(progress, value).map(({ filter, count }) => ({
    value: filter,
    label: t("filter.option", { name: t(`filter.${filter}`), count }),
  }));
  // One line, since several would push the people whom they filter off a small screen.
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.line}
    >
      <Chips label={t("filter.label")} options={options} value={value} onChange={onChange} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.page },
  line: { paddingHorizontal: space.page },
});
