import type { SharedFile } from "./sharedFile";

// Safari reads the file only after it has asked whether to download it.
const KEPT_FOR_MS = 60_000;

export function shareFile({ name, mimeType, bytes }: SharedFile) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_FOR_MS);
  return Promise.resolve();
}
