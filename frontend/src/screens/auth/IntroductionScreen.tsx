import { useTranslation } from "react-i18next";
import { HowItWorks } from "../../features/howItWorks/HowItWorks";
import type { AuthScreenProps } from "../../shared/routes/auth";
import { Button } from "../../shared/ui/Button";
import { Page } from "../../shared/ui/Page";

export function IntroductionScreen({ route, navigation }: AuthScreenProps<"HowItWorks">) {
  const { t } = useTranslation("auth");
  return (
    <Page narrow>
      <HowItWorks />
      <Button
        label={t("signIn.toSignUp")}
        onPress={() => navigation.navigate("SignUp", route.params)}
      />
    </Page>
  );
}
