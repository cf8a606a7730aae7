import type { PropsWithChildren, ReactNode } from "react";
import { space } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Heading } from "./Heading";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Inline } from "./Inline";
import { Stack } from "./Stack";
import { useCardSurface } from "./useCardSurface";

interface Props {
  title?: string;
  icon?: IconName;
  action?: ReactNode;
}

export function Card({ title, icon, action, children }: PropsWithChildren<Props>) {
  const { colors } = useAppTheme();
  const surface = useCardSurface();
  return (
    <Stack style={[surface, { padding: space.lg }]}>
      {title !== undefined && (
        <Inline spread>
          <Inline>
            {icon && <Icon name={icon} color={colors.primary} />}
            <Heading level={3}>{title}</Heading>
          </Inline>
          {action}
        </Inline>
      )}
      {children}
    </Stack>
  );
}
