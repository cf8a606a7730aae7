import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useGetMeQuery } from "../../../features/account/api";
import { InvitingClosed } from "../../../features/invites/InvitingClosed";
import { useGetPoolQuery } from "../../../features/pools/api";
import { useAppNavigation, type ScreenProps } from "../../../shared/routes/navigation";
import { Button } from "../../../shared/ui/Button";
import { Notice } from "../../../shared/ui/Notice";
import { QueryPage } from "../../../shared/ui/QueryPage";
import { useTopOnChange } from "../../../shared/ui/useTopOnChange";
import type { CheckedList } from "./batch";
import { ListContents } from "./ListContents";
import { FileSource, PasteSource } from "./ListSources";
import { SendCard } from "./SendCard";

function VerifyFirst({ email }: { email: string }) {
  const { t } = useTranslation("invites", { keyPrefix: "roster.unverified" });
  const navigation = useAppNavigation();
  return (
    <Notice tone="accent" title={t("title")} message={t("message", { email })}>
      <Button label={t("action")} onPress={() => navigation.navigate("VerifyEmail")} />
    </Notice>
  );
}

export function RosterScreen({ route }: ScreenProps<"Roster">) {
  const { poolId } = route.params;
  const { t } = useTranslation("invites");
  const poolQuery = useGetPoolQuery({ id: poolId });
  const { data: me } = useGetMeQuery();
  const [list, setList] = useState<CheckedList>();
  const [lastText, setLastText] = useState("");
  const page = useTopOnChange(list);
  const unverified = me?.emailVerified === false;

  function showPasted(checked: CheckedList, text: string) {
    setList(checked);
    setLastText(text);
  }

  const step = list ? (
    <>
      <SendCard
        poolId={poolId}
        list={list}
        maySend={!unverified}
        onDiscard={() => setList(undefined)}
      />
      <ListContents list={list} />
    </>
  ) : (
    <>
      <Text variant="bodyLarge">{t("roster.lead")}</Text>
      <FileSource poolId={poolId} onChecked={setList} />
      <PasteSource poolId={poolId} lastText={lastText} onChecked={showPasted} />
    </>
  );

  return (
    <QueryPage ref={page} query={poolQuery}>
      {(pool) =>
        pool.can.manageMembers ? (
          <>
            {unverified && <VerifyFirst email={me.email} />}
            {step}
          </>
        ) : (
          <InvitingClosed pool={pool} />
        )
      }
    </QueryPage>
  );
}
