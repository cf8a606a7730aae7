import { booksEndpoints, exportFileName, type CsvOptions } from "@rainpot/contract/books";
import { http } from "../../shared/api/http";
import { pathOf } from "../../shared/api/request";
import { shareFile } from "../../shared/platform/shareFile";

const ENDPOINTS = {
  csv: booksEndpoints.downloadLedgerCsv,
  pdf: booksEndpoints.downloadStatementPdf,
};

const DOWNLOAD_TIMEOUT_MS = 120_000;

/** A spreadsheet reads numbers as the reader's region writes them. */
export const csvOptionsFor = (locale: string): CsvOptions => ({
  decimal: (0.5).toLocaleString(locale).includes(",") ? "comma" : "point",
});

export async function downloadBooks(
  pool: { id: string; name: string },
  format: keyof typeof ENDPOINTS,
  options?: CsvOptions,
) {
  const endpoint = ENDPOINTS[format];
  const { data } = await http.get<ArrayBuffer>(pathOf(endpoint, pool), {
    params: options,
    responseType: "arraybuffer",
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await shareFile({
    name: exportFileName(pool.name, format),
    mimeType: endpoint.download,
    bytes: new Uint8Array(data),
  });
}
