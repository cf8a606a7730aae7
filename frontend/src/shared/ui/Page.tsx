import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { space } from "../theme/metrics";
import { Column } from "./Column";
import { Scroller, type ScrollerProps } from "./Scroller";
import { usePagePadding } from "./usePagePadding";
import { useRefreshControl } from "./useRefreshControl";

export interface PageProps extends Pick<ScrollerProps, "ref"> {
  narrow?: boolean;
  onRefresh?: () => unknown;
}

export function Page({ ref, narrow, onRefresh, children }: PropsWithChildren<PageProps>) {
  const padding = usePagePadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Scroller
      ref={ref}
      tabIndex={0}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
    >
      <Column narrow={narrow} style={styles.column}>
        {children}
      </Column>
    </Scroller>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, gap: space.lg } });
