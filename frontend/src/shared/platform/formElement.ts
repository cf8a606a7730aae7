import type { Ref } from "react";
import type { View } from "react-native";

/** A phone has no form element. Its password manager goes by each field's `autoComplete`. */
export function useFormElement(onSubmit: () => void): { ref?: Ref<View>; submit: () => void } {
  return { submit: onSubmit };
}
