import { useAppNavigation } from "../../shared/routes/navigation";

/** Closes an item's form for the checkout that it was opened from, or else for a new one. */
export function useGoToCheckout(poolId: string) {
  const navigation = useAppNavigation();
  return () => {
    const renewing = navigation.getState().routes.at(-2)?.name === "Renewal";
    navigation.popTo(renewing ? "Renewal" : "Pay", { poolId });
  };
}
