import { getDocumentAsync } from "expo-document-picker";

/**
 * Offers every kind of file. Systems disagree about the type of a CSV, and someone who picks a
 * workbook learns from the server's reply how to save it as one.
 */
export async function pickRosterFile() {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked) return undefined;
  const { uri, name, size = 0, file } = picked;
  const body = new FormData();
  // A browser hands over the file itself. On phones, FormData reads it from its address.
  body.append("file", file ?? ({ uri, name: "roster.csv", type: "text/csv" } as unknown as Blob));
  return { name, size, body };
}
