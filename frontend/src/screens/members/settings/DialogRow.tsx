import { useState, type ComponentProps, type ReactNode } from "react";
import { MenuRow } from "../../../shared/ui/MenuRow";

interface Props extends Omit<ComponentProps<typeof MenuRow>, "onPress"> {
  children: (close: () => void) => ReactNode;
}

/** Draws its own dialog, so that the figures in it follow payments that arrive while it is open. */
export function DialogRow({ children, ...row }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow {...row} onPress={() => setOpen(true)} />
      {open && children(() => setOpen(false))}
    </>
  );
}
