import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { SharedFile, ShareService } from "./document-services";

/**
 * The share sheet shows the name of the file on disk, so the content is copied under `fileName`.
 * The copy stays in the cache, because the receiving app may read it after the sheet has closed.
 */
async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const directory = new Directory(Paths.cache, "shared");
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();

  if ("uri" in content) {
    await new File(content.uri).copy(file);
  } else {
    file.create();
    file.write(content);
  }
  await shareAsync(file.uri, { mimeType });
}

export const shareService: ShareService = { shareFile };
