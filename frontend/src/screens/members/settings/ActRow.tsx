import { useState } from "react";
import { ConfirmDialog, type Confirmation } from "../../../shared/ui/ConfirmDialog";
import type { IconName } from "../../../shared/ui/icons";
import { MenuRow } from "../../../shared/ui/MenuRow";

interface Props {
  icon: IconName;
  title: string;
  subtitle: string;
  question: Confirmation;
}

/** Draws its own dialog, so that the figures in it follow payments that arrive while it is open. */
export function ActRow({ question, ...row }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <MenuRow
        {...row}
        tone={question.destructive ? "negative" : undefined}
        onPress={() => setAsking(true)}
      />
      {asking && <ConfirmDialog {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
