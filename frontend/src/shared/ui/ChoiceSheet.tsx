import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "./MenuRow";
import { Muted } from "./Muted";
import { matchingOptions, type Option, type OptionValue } from "./option";
import { SearchBox } from "./SearchBox";
import { Sheet } from "./Sheet";
import { Stack } from "./Stack";

const MOST_WITHOUT_SEARCH = 8;

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onChoose,
  onClose,
}: Props<Value>) {
  const { t } = useTranslation("ui");
  const [search, setSearch] = useState("");
  const matches = matchingOptions(options, useDeferredValue(search));
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > MOST_WITHOUT_SEARCH && (
        <SearchBox label={t("search")} value={search} onChange={setSearch} />
      )}
      <Stack role="radiogroup" aria-label={title}>
        {matches.map((option) => (
          <MenuRow
            key={option.value}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            chosen={option.value === value}
            onPress={() => {
              onClose();
              onChoose(option.value);
            }}
          />
        ))}
      </Stack>
      {matches.length === 0 && <Muted centered>{t("noMatch")}</Muted>}
    </Sheet>
  );
}
