import { useRef, useState, type PropsWithChildren } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

/** Fills its parent and shrinks above the keyboard, whatever headers and banners stand over it. */
export function KeyboardArea({ children }: PropsWithChildren) {
  const area = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={area}
      style={styles.fill}
      onLayout={() => area.current?.measureInWindow((_x, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
