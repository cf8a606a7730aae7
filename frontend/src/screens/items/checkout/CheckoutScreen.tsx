import { useGetCheckoutQuery } from "../../../features/items/api";
import { useGetPoolQuery } from "../../../features/pools/api";
import { together } from "../../../shared/api/together";
import type { ScreenProps } from "../../../shared/routes/navigation";
import { Loading } from "../../../shared/ui/Loading";
import { QueryPage } from "../../../shared/ui/QueryPage";
import { useTopOnChange } from "../../../shared/ui/useTopOnChange";
import { NothingToPay, PaymentFailed, PaymentPending, TooLateToPay } from "./outcomes";
import { PaymentDue } from "./PaymentDue";
import { stageOf } from "./stage";
import { usePayment } from "./usePayment";

const VIEWS = {
  due: PaymentDue,
  pending: PaymentPending,
  failed: PaymentFailed,
  tooLate: TooLateToPay,
  settled: NothingToPay,
};

export function CheckoutScreen({ route }: Pick<ScreenProps<"Pay" | "Renewal">, "route">) {
  const id = route.params.poolId;
  const owed = useGetCheckoutQuery({ id });
  const query = together({ pool: useGetPoolQuery({ id }), checkout: owed });
  const stage = owed.data && stageOf(owed.data);
  const pay = usePayment(id, stage);
  const page = useTopOnChange(stage);

  // The copy on the device does not know of an item that was added a moment ago.
  if (stage === "settled" && owed.isFetching) return <Loading />;
  return (
    <QueryPage ref={page} query={query}>
      {({ pool, checkout }) => {
        const View = VIEWS[stageOf(checkout)];
        return <View pool={pool} checkout={checkout} onPay={() => pay(checkout.amountDue)} />;
      }}
    </QueryPage>
  );
}
