import { booksEndpoints, exportFileName, type CsvOptions } from "@rainpot/contract/books";
import type { AxiosResponseTransformer } from "axios";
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

/** A refusal arrives as bytes too, and has to be read before its reason can be shown. */
const fileOrRefusal: AxiosResponseTransformer = (bytes: ArrayBuffer, headers): unknown =>
  headers.hasContentType(/json/) ? JSON.parse(new TextDecoder().decode(bytes)) : bytes;

export async function downloadBooks(
  pool: { id: string; name: string },
  format: keyof typeof ENDPOINTS,
  options?: CsvOptions,
) {
  const endpoint = ENDPOINTS[format];
  const { data } = await http.get<ArrayBuffer>(pathOf(endpoint, pool), {
    params: options,
    responseType: "arraybuffer",
    transformResponse: fileOrRefusal,
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await shareFile({
    name: exportFileName(pool.name, format),
    mimeType: endpoint.download,
    bytes: new Uint8Array(data),
  });
}
