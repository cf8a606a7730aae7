import { formerMember } from "@rainpot/contract/activity";
import { useFormat } from "./useFormat";

/** Someone who deleted their account has no name left, and is called the same everywhere. */
export function useMemberName() {
  const { language } = useFormat();
  return (displayName: string | null) => displayName ?? formerMember[language];
}
