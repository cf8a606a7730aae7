import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "../theme/metrics";
import { Heading } from "./Heading";
import { Muted } from "./Muted";
import { Stack } from "./Stack";

interface Props {
  picture: ReactNode;
  title: string;
  message: string;
}

/** Opens a page that a newcomer meets, and says what it is for. */
export function Welcome({ picture, title, message }: Props) {
  return (
    <Stack gap={space.sm} style={styles.welcome}>
      {picture}
      <Heading level={1} centered>
        {title}
      </Heading>
      <Muted centered>{message}</Muted>
    </Stack>
  );
}

const styles = StyleSheet.create({ welcome: { alignItems: "center", paddingBottom: space.xs } });
