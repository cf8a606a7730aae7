import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { Freeze } from "react-freeze";
import { ScrollView, type ScrollViewProps } from "react-native";

/**
 * In a browser a covered screen has no size. FlashList would find that all its rows fit into no
 * height, draw every one of them and lose the reader's place.
 */
export function StillWhileCovered({ children }: PropsWithChildren) {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}

/** A scroll that ends after the list was covered reports the top, where the reader is not. */
export function ListScroller({ onScroll, ...scroller }: ScrollViewProps) {
  return (
    <ScrollView
      {...scroller}
      scrollEventThrottle={1}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.height > 0) onScroll?.(event);
      }}
    />
  );
}
