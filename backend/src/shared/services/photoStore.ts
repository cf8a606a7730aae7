import { mkdir, readFile, rm } from "node:fs/promises";
import path from "node:path";
import writeFileAtomic from "write-file-atomic";

export interface PhotoStore {
  /** A reader finds the whole file or none, also after a crash. */
  write(name: string, bytes: Buffer): Promise<void>;
  read(name: string): Promise<Buffer | undefined>;
  remove(name: string): Promise<void>;
}

export function folderPhotoStore(folder: string): PhotoStore {
  // Subfolders keep any one directory small.
  const pathOf = (name: string) => path.join(folder, name.slice(0, 2), name);
  return {
    async write(name, bytes) {
      await mkdir(path.dirname(pathOf(name)), { recursive: true });
      await writeFileAtomic(pathOf(name), bytes);
    },
    read: (name) =>
      readFile(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return undefined;
        throw error;
      }),
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
