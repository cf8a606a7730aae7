import { ScrollView, type LayoutRectangle } from "react-native";
import { Photo } from "./Photo";

export const MAGNIFICATION = 3;

interface Props {
  url: string;
  label: string;
  frame: LayoutRectangle;
}

/** An enlarged photo that a mouse wheel or the arrow keys can move. */
export function Magnifier({ url, label, frame }: Props) {
  // It gets a square, so that scrolling starts on the picture and not on its margin.
  const side = Math.min(frame.width, frame.height) * MAGNIFICATION;
  const size = { width: Math.max(frame.width, side), height: Math.max(frame.height, side) };
  return (
    <ScrollView>
      <ScrollView horizontal tabIndex={0}>
        <Photo url={url} size="full" label={label} style={size} />
      </ScrollView>
    </ScrollView>
  );
}
