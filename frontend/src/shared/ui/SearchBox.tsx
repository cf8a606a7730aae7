import { useTranslation } from "react-i18next";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input } from "./Input";

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: Props) {
  const { t } = useTranslation("ui");
  return (
    <Input
      role="searchbox"
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      adornment={
        value ? (
          <IconButton icon="close" label={t("clear")} onPress={() => onChange("")} />
        ) : (
          <Icon name="search" />
        )
      }
    />
  );
}
