import { getDocumentAsync } from "expo-document-picker";

import type { FileService } from "@/services/services";

const pickedFiles = new Map<string, File>();

export const fileService: FileService = {
  pickFile: async (mimeTypes = ["*/*"]) => {
    const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
    if (!asset?.file) return null;
    pickedFiles.set(asset.uri, asset.file);
    return { uri: asset.uri, name: asset.name };
  },
  openFile: async ({ uri }) => {
    const file = pickedFiles.get(uri);
    if (file === undefined) throw new Error(`uri ${uri} is not a picked file`);
    const read = async (offset: number, length: number): Promise<Uint8Array> =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    return { source: { size: file.size, read }, close: () => pickedFiles.delete(uri) };
  },
  subscribeToIncomingFiles: () => () => undefined,
};
