import { HowItWorks } from "../../features/howItWorks/HowItWorks";
import { Page } from "../../shared/ui/Page";

export function HowItWorksScreen() {
  return (
    <Page narrow>
      <HowItWorks />
    </Page>
  );
}
