import { serverInfo, systemEndpoints } from "@rainpot/contract/system";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { z } from "zod";
import type { ApiError } from "../../shared/api/apiError";
import { http } from "../../shared/api/http";
import { serverChosen, useServerUrl } from "../../shared/api/session";
import type { AuthScreenProps } from "../../shared/routes/auth";
import { Form } from "../../shared/forms/Form";
import { SubmitButton } from "../../shared/forms/SubmitButton";
import { TextField } from "../../shared/forms/TextField";
import { useSchemaForm } from "../../shared/forms/useSchemaForm";
import { Card } from "../../shared/ui/Card";
import { Logo } from "../../shared/ui/Logo";
import { Page } from "../../shared/ui/Page";
import { Welcome } from "../../shared/ui/Welcome";
import { serverUrlFrom } from "./serverAddress";

const addressInput = z.object({ address: z.string().min(1) });

const isRainpotServer = (baseURL: string) =>
  http.get(systemEndpoints.getServerInfo.path, { baseURL, anonymous: true }).then(
    ({ data }) => serverInfo.safeParse(data).success,
    () => false,
  );

const addressRefusal = (problem: string): Error & ApiError =>
  Object.assign(new Error(problem), {
    status: null,
    code: "no_server",
    fields: { address: problem },
  });

export function ServerAddressScreen({ navigation }: AuthScreenProps<"ServerAddress">) {
  const { t } = useTranslation("auth");
  const dispatch = useDispatch();
  const form = useSchemaForm(addressInput, { address: useServerUrl() });

  async function choose({ address }: { address: string }) {
    const url = serverUrlFrom(address);
    if (!url) throw addressRefusal(t("server.notAnAddress"));
    if (!(await isRainpotServer(url))) throw addressRefusal(t("server.notFound"));
    if (navigation.canGoBack()) navigation.goBack();
    dispatch(serverChosen(url));
  }

  return (
    <Page narrow>
      <Welcome picture={<Logo />} title={t("server.find")} message={t("server.explanation")} />
      <Form form={form} onSubmit={choose} worksOffline>
        <Card>
          <TextField
            control={form.control}
            name="address"
            label={t("server.field")}
            hint={t("server.hint")}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <SubmitButton label={t("server.save")} />
        </Card>
      </Form>
    </Page>
  );
}
