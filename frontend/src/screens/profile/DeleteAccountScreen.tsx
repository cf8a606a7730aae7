import { accountDeletionInput, type DeletionBlocker } from "@rainpot/contract/accounts";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useListDeletionBlockersQuery } from "../../features/account/api";
import { OwnEmailField } from "../../features/account/fields";
import { useSignOut } from "../../features/account/useSession";
import { useAppNavigation } from "../../shared/routes/navigation";
import { FormDialog } from "../../shared/forms/FormDialog";
import { PasswordField } from "../../shared/forms/PasswordField";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { Button } from "../../shared/ui/Button";
import { IconTile } from "../../shared/ui/IconTile";
import { PositionCard } from "../../shared/ui/PositionCard";
import { QueryPage } from "../../shared/ui/QueryPage";
import { Row } from "../../shared/ui/Row";

const BLOCKER_ICONS = {
  organizing: "members",
  open_claim: "claim",
  pending_vote: "jury",
  paid_cover: "shield",
  money_in_transit: "wallet",
} as const;

function Blockers({ blockers }: { blockers: DeletionBlocker[] }) {
  const { t } = useTranslation("profile");
  const navigation = useAppNavigation();

  function open({ reason, poolId, claimId }: DeletionBlocker) {
    if (reason === "money_in_transit") navigation.navigate("MyMoney");
    else if (claimId) navigation.navigate("Claim", { claimId });
    else navigation.navigate("Pool", { poolId });
  }

  return (
    <>
      <PositionCard
        icon="lock"
        tone="accent"
        title={t("deletion.blockedTitle")}
        detail={t("deletion.blocked")}
      />
      {blockers.map((blocker) => (
        <Row
          key={blocker.reason + (blocker.claimId ?? blocker.poolId)}
          leading={<IconTile icon={BLOCKER_ICONS[blocker.reason]} />}
          title={blocker.poolName}
          subtitle={t(`deletion.blockers.${blocker.reason}`)}
          onPress={() => open(blocker)}
        />
      ))}
    </>
  );
}

function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(["profile", "auth"]);
  const { deleteAccount } = useSignOut();
  const form = useSchemaForm(accountDeletionInput, { password: "" });
  return (
    <FormDialog
      destructive
      title={t("deletion.question")}
      message={t("deletion.final")}
      form={form}
      submitLabel={t("deletion.confirm")}
      onSubmit={deleteAccount}
      onClose={onClose}
    >
      <OwnEmailField />
      <PasswordField control={form.control} name="password" label={t("auth:fields.password")} />
    </FormDialog>
  );
}

function Deletion() {
  const { t } = useTranslation("profile");
  const [asking, setAsking] = useState(false);
  return (
    <PositionCard
      icon="delete"
      tone="negative"
      title={t("deletion.free")}
      detail={t("deletion.consequence")}
    >
      <Button kind="danger" label={t("deletion.title")} onPress={() => setAsking(true)} />
      {asking && <PasswordDialog onClose={() => setAsking(false)} />}
    </PositionCard>
  );
}

export function DeleteAccountScreen() {
  const query = useListDeletionBlockersQuery();
  return (
    <QueryPage query={query} narrow>
      {({ items }) => (items.length > 0 ? <Blockers blockers={items} /> : <Deletion />)}
    </QueryPage>
  );
}
