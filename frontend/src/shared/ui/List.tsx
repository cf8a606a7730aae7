import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "../theme/metrics";
import { Column } from "./Column";
import { usePagePadding } from "./usePagePadding";
import { useRefreshControl } from "./useRefreshControl";

export interface ListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  keyOf: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

// Lists are newest first: holding the top row in place would hide a new one above it.
const SHOW_NEW_ROWS = { disabled: true };
// As on phones. The web's default is twice that, and makes each frame of a fast scroll too long.
const DRAWN_BEYOND_SCREEN = 250;
const SCREENS_READ_AHEAD = 3;

export function List<Item>({
  items,
  renderItem,
  keyOf,
  header,
  footer,
  empty,
  onRefresh,
  onEndReached,
}: ListProps<Item>) {
  const padding = usePagePadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <Column style={styles.item}>{renderItem(item)}</Column>}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
      ListEmptyComponent={<Column>{empty}</Column>}
      onEndReached={onEndReached}
      onEndReachedThreshold={SCREENS_READ_AHEAD}
      drawDistance={DRAWN_BEYOND_SCREEN}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      refreshControl={refreshControl}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={padding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingBottom: space.lg },
  item: { paddingBottom: space.sm },
  footer: { gap: space.lg, paddingTop: space.sm },
});
