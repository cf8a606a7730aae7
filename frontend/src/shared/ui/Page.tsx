import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { space } from "../theme/metrics";
import { Column } from "./Column";
import { Scroller } from "./Scroller";
import { usePagePadding } from "./usePagePadding";
import { useRefreshControl } from "./useRefreshControl";

interface Props {
  narrow?: boolean;
  onRefresh?: () => unknown;
}

export function Page({ narrow, onRefresh, children }: PropsWithChildren<Props>) {
  const padding = usePagePadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Scroller tabIndex={0} refreshControl={refreshControl} contentContainerStyle={padding}>
      <Column narrow={narrow} style={styles.column}>
        {children}
      </Column>
    </Scroller>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, gap: space.lg } });
