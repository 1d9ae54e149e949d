import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharedFile } from "./device";

const folder = (): Directory => new Directory(Paths.cache, "shared");

/** The app that receives a file may read it long after the share sheet has closed, so files stay until this. */
export function forgetShared(): void {
  if (folder().exists) folder().delete();
}

export async function share({ name, mimeType, parts }: SharedFile): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  for (const part of parts) {
    file.write(part, { append: true });
    // Lets a waiting fix through.
    await new Promise((resume) => setTimeout(resume));
  }
  await shareAsync(file.uri, { mimeType });
}
