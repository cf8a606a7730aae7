import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { space } from "../theme/metrics";
import { Heading } from "./Heading";
import { Muted } from "./Muted";
import { Picture } from "./Picture";
import type { PictureName } from "./pictures";
import { Stack } from "./Stack";

interface Props {
  picture: PictureName;
  title: string;
  message?: string;
}

export function EmptyState({ picture, title, message, children }: PropsWithChildren<Props>) {
  return (
    <Stack gap={space.lg} style={styles.state}>
      <Picture name={picture} />
      <Stack gap={space.sm}>
        <Heading centered>{title}</Heading>
        {message ? <Muted centered>{message}</Muted> : null}
      </Stack>
      <Stack gap={space.sm}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    justifyContent: "center",
    paddingVertical: space.xl,
  },
});
