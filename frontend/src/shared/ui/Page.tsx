import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "../theme/metrics";
import { Column } from "./Column";
import { KeyboardArea } from "./KeyboardArea";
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
    <KeyboardArea>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, padding]}
      >
        <Column narrow={narrow} style={styles.column}>
          {children}
        </Column>
      </ScrollView>
    </KeyboardArea>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  column: { flexGrow: 1, gap: space.lg },
});
