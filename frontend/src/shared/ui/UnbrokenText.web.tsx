import { Text, type TextProps } from "react-native-paper";

const ROOM = { maxWidth: "100%", minWidth: 0 };
const LINE = { display: "flex", width: "max-content", transformOrigin: "left" };

/** A transform leaves both widths as they were, so the observer cannot set itself off. */
function shrinkToFit(line: HTMLDivElement | null) {
  const room = line?.parentElement;
  if (!line || !room) return;
  const observer = new ResizeObserver(() => {
    const share = room.offsetWidth / line.offsetWidth;
    line.style.transform = share < 1 ? `scale(${share})` : "";
  });
  observer.observe(room);
  observer.observe(line);
  return () => observer.disconnect();
}

/** React Native Web has no `adjustsFontSizeToFit`. */
export function UnbrokenText(text: TextProps<never>) {
  return (
    <div style={ROOM}>
      <div ref={shrinkToFit} style={LINE}>
        <Text {...text} />
      </div>
    </div>
  );
}
