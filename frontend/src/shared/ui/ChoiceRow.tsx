import { useState } from "react";
import { ChoiceSheet } from "./ChoiceSheet";
import type { IconName } from "./icons";
import { MenuRow } from "./MenuRow";
import type { Option, OptionValue } from "./option";

interface Props<Value> {
  icon?: IconName;
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends OptionValue>({
  icon,
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <MenuRow icon={icon} title={label} value={chosen?.label} onPress={() => setChoosing(true)} />
      {choosing && (
        <ChoiceSheet
          title={label}
          options={options}
          value={value}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
