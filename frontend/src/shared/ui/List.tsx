import { FlashList } from "@shopify/flash-list";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Span } from "../api/pagesInView";
import { ListScroller, StillWhileCovered } from "../platform/coveredList";
import { FocusRow, tabsInOrder } from "../platform/listFocus";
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
  onRowsInView: (rows: Span) => void;
}

// Lists are newest first: holding the top row in place would hide a new one above it.
const SHOW_NEW_ROWS = { disabled: true };
// As on phones. The web's default is twice that, and makes each frame of a fast scroll too long.
const DRAWN_BEYOND_SCREEN = 250;
// By default a row must stay a while to count as in view, and none does in a fast scroll.
const AT_FIRST_SIGHT = { minimumViewTime: 0 };

interface CellProps {
  rowKey: string;
  isListed: (rowKey: string) => boolean;
}

/**
 * FlashList passes a row's views on to another. Those of a deleted row are made anew, or the dialog
 * that deleted it would hand the focus back to a different row, and the list would jump there.
 */
function Cell({ rowKey, isListed, children }: PropsWithChildren<CellProps>) {
  const [held, setHeld] = useState({ rowKey, generation: 0 });
  if (held.rowKey !== rowKey) {
    setHeld({ rowKey, generation: held.generation + (isListed(held.rowKey) ? 0 : 1) });
  }
  return (
    <FocusRow key={held.generation}>
      <Column style={styles.item}>{children}</Column>
    </FocusRow>
  );
}

export function List<Item>({
  items,
  renderItem,
  keyOf,
  header,
  footer,
  empty,
  onRefresh,
  onRowsInView,
}: ListProps<Item>) {
  const padding = usePagePadding();
  const refreshControl = useRefreshControl(onRefresh);
  const isListed = (rowKey: string) => items.some((item) => keyOf(item) === rowKey);
  return (
    <StillWhileCovered>
      <FlashList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <Cell rowKey={keyOf(item)} isListed={isListed}>
            {renderItem(item)}
          </Cell>
        )}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
        ListEmptyComponent={<Column>{empty}</Column>}
        viewabilityConfig={AT_FIRST_SIGHT}
        onViewableItemsChanged={({ viewableItems }) => {
          const rows = viewableItems.flatMap(({ index }) => index ?? []);
          if (rows.length > 0) onRowsInView({ first: Math.min(...rows), last: Math.max(...rows) });
        }}
        drawDistance={DRAWN_BEYOND_SCREEN}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        renderScrollComponent={ListScroller}
        refreshControl={refreshControl}
        tabIndex={0}
        {...tabsInOrder}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      />
    </StillWhileCovered>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, paddingBottom: space.lg },
  item: { paddingBottom: space.sm },
  footer: { gap: space.lg, paddingTop: space.sm },
});
