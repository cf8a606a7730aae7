import type { PropsWithChildren, ReactNode } from "react";
import { space } from "../theme/metrics";
import { Heading } from "./Heading";
import { Inline } from "./Inline";
import { Stack } from "./Stack";

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>) {
  return (
    <Stack gap={space.sm}>
      <Inline spread>
        <Heading level={3}>{title}</Heading>
        {action}
      </Inline>
      {children}
    </Stack>
  );
}
