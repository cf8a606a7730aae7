import { Component, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import { reportCrash } from "../features/crashReports/crashReports";
import { restarted } from "../shared/api/session";
import { openStartPage } from "../shared/platform/page";
import { space } from "../shared/theme/metrics";
import { useAppTheme } from "../shared/theme/theme";
import { Button } from "../shared/ui/Button";
import { EmptyState } from "../shared/ui/EmptyState";

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useDispatch();

  function restart() {
    dispatch(restarted());
    openStartPage();
    onRestart();
  }

  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.page}>
      <EmptyState picture="broken" title={t("crash.title")} message={t("crash.text")}>
        <Button label={t("crash.restart")} onPress={restart} />
      </EmptyState>
    </ScrollView>
  );
}

export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ crashed: false })} />;
  }
}

const styles = StyleSheet.create({ page: { flexGrow: 1, padding: space.page } });
