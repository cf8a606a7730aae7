import { useTranslation } from "react-i18next";
import { csvOptionsFor, downloadBooks } from "../../features/books/downloads";
import { useFormat } from "../../shared/i18n/useFormat";
import { ActionButton } from "../../shared/ui/ActionButton";
import { ButtonRow } from "../../shared/ui/ButtonRow";
import { Card } from "../../shared/ui/Card";

export function DownloadsCard({ pool }: { pool: { id: string; name: string } }) {
  const { t } = useTranslation("books");
  const { locale } = useFormat();
  return (
    <Card icon="download" title={t("downloads.title")}>
      <ButtonRow>
        <ActionButton
          icon="document"
          label={t("downloads.pdf")}
          onPress={() => downloadBooks(pool, "pdf")}
        />
        <ActionButton
          kind="secondary"
          icon="table"
          label={t("downloads.csv")}
          onPress={() => downloadBooks(pool, "csv", csvOptionsFor(locale))}
        />
      </ButtonRow>
    </Card>
  );
}
