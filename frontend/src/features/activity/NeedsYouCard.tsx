import type { Task } from "@rainpot/contract/activity";
import { useTranslation } from "react-i18next";
import { useOpenPath } from "../../shared/routes/navigation";
import { Card } from "../../shared/ui/Card";
import type { IconName } from "../../shared/ui/icons";
import { MenuRow } from "../../shared/ui/MenuRow";
import { useGetAttentionQuery } from "./api";

const toClaim = ({ claimId }: Task) => `claims/${claimId}`;
const toPayment = ({ poolId }: Task) => `pools/${poolId}/pay`;

const KINDS: Record<Task["kind"], { icon: IconName; path: (task: Task) => string }> = {
  vote: { icon: "jury", path: toClaim },
  decide: { icon: "claim", path: toClaim },
  answer: { icon: "help", path: toClaim },
  pay: { icon: "wallet", path: toPayment },
  retry_payment: { icon: "warning", path: toPayment },
  retry_transfer: { icon: "refund", path: () => "money" },
  renew: { icon: "refresh", path: ({ poolId }) => `pools/${poolId}/renew` },
};

function TaskRow({ task }: { task: Task }) {
  const { t } = useTranslation("activity");
  const openPath = useOpenPath();
  const { icon, path } = KINDS[task.kind];
  const replace = { ...task, pool: task.poolName, item: task.itemName };
  return (
    <MenuRow
      icon={icon}
      tone="accent"
      title={t(`needsYou.${task.kind}`, { replace })}
      subtitle={task.dueAt ? t("needsYou.due", { replace }) : task.poolName}
      onPress={() => openPath(path(task))}
    />
  );
}

/** What only this person can do, most urgent first. Shows nothing while there is nothing to do. */
export function NeedsYouCard({ only }: { only?: { poolId: string; kinds: Task["kind"][] } }) {
  const { t } = useTranslation("activity");
  // The menu has read this already, and the socket keeps it fresh.
  const { data } = useGetAttentionQuery(undefined, { refetchOnMountOrArgChange: false });
  const tasks = data?.tasks.filter(
    ({ poolId, kind }) => !only || (poolId === only.poolId && only.kinds.includes(kind)),
  );
  if (!tasks?.length) return null;
  return (
    <Card title={t("needsYou.title")}>
      {tasks.map((task) => (
        <TaskRow key={`${task.kind} ${task.claimId ?? task.poolId}`} task={task} />
      ))}
    </Card>
  );
}
