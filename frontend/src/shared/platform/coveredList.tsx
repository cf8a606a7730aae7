import type { ComponentType, PropsWithChildren } from "react";
import type { ScrollViewProps } from "react-native";

// On a phone, a screen keeps its size while another covers it.

export const StillWhileCovered = ({ children }: PropsWithChildren) => children;

export const ListScroller: ComponentType<ScrollViewProps> | undefined = undefined;
