import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { SharedFile } from "./sharedFile";

/** The share sheet takes only files that are on the device. */
export async function shareFile({ name, mimeType, bytes }: SharedFile) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
