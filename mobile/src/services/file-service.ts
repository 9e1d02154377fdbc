import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";
import { Linking, Platform } from "react-native";

import type { FileReference, FileService, OpenedFile } from "./services";

const FILE_URI_PATTERN = /^(file|content):\/\//;

async function pickFile(mimeTypes: string[] = ["*/*"]): Promise<FileReference | null> {
  // Android's picker copies on the main thread, so a large or cloud file would freeze the app.
  // There, `getSeekableFile` makes the copy in the background.
  const copyToCacheDirectory = Platform.OS !== "android";
  const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory });
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name } : null;
}

/** A `content://` URI may be readable only as a stream, so it is copied first. */
async function getSeekableFile(uri: string): Promise<File> {
  if (!uri.startsWith("content://")) return new File(uri);
  const copy = new File(Paths.cache, randomUUID());
  await new File(uri).copy(copy);
  return copy;
}

/** The picker copies into the cache, and iOS copies an opened document into Documents/Inbox. */
function isOwnCopy(file: File): boolean {
  const normalize = (uri: string): string => uri.replace(/^file:\/+(private\/)?/, "");
  const directories = [Paths.cache.uri, Paths.join(Paths.document.uri, "Inbox")];
  return directories.some((directory) => normalize(file.uri).startsWith(normalize(directory)));
}

async function openFile({ uri }: FileReference): Promise<OpenedFile> {
  const file = await getSeekableFile(uri);
  const handle = file.open(FileMode.ReadOnly);
  const size = file.size;
  return {
    source: {
      size,
      read: async (offset, length) => {
        const availableLength = Math.min(length, size - offset);
        if (availableLength <= 0) return new Uint8Array(0);
        handle.offset = offset;
        return handle.readBytes(availableLength);
      },
    },
    close: () => {
      handle.close();
      if (isOwnCopy(file) && file.exists) file.delete();
    },
  };
}

function decodePath(path: string): string {
  try {
    return decodeURIComponent(path);
  } catch {
    // The name is only a label, so one that is not valid UTF-8 stays encoded.
    return path;
  }
}

/** A document provider encodes the whole path into the URI's last segment. */
function getFileName(uri: string): string {
  return (
    decodePath(uri.replace(/[?#].*$/, ""))
      .split(/[/:]/)
      .at(-1) ?? ""
  );
}

export function createFileService(): FileService {
  let reportedInitialUrl: string | null = null;

  function subscribeToIncomingFiles(listener: (reference: FileReference) => void): () => void {
    const reportUrl = (uri: string | null): void => {
      if (uri !== null && FILE_URI_PATTERN.test(uri)) listener({ uri, name: getFileName(uri) });
    };
    // Linking returns the launch URL on each call. It changes when Android starts a new activity
    // in a process that is still running.
    void Linking.getInitialURL().then((uri) => {
      if (uri !== reportedInitialUrl) reportUrl(uri);
      reportedInitialUrl = uri;
    });
    const subscription = Linking.addEventListener("url", ({ url }) => reportUrl(url));
    return () => subscription.remove();
  }

  return { pickFile, openFile, subscribeToIncomingFiles };
}
