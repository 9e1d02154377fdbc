import type { ByteSource } from "@layerworth/core/file-import/byte-source";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type Action, useAction } from "@/hooks/use-action";
import { useServices } from "@/services/services-context";

interface PickedFileOptions {
  readFile: (source: ByteSource, fileName: string) => Promise<void>;
  /** Returns the owner's message for an error of `readFile`, or null for an unexpected one. */
  describeError: (error: unknown) => string | null;
}

export interface FileError {
  fileName: string;
  message: string;
}

/** Lets the owner pick a file, reads it, and always closes it. `error` is the last file's refusal. */
export function usePickedFile({
  readFile,
  describeError,
}: PickedFileOptions): Action<[]> & { error: FileError | null } {
  const { t } = useTranslation();
  const { fileService } = useServices();
  const [error, setError] = useState<FileError | null>(null);

  const action = useAction(async () => {
    // Providers report CSV and JSON under many MIME types, so the content decides.
    const reference = await fileService.pickFile();
    if (reference === null) return;
    setError(null);
    const file = await fileService.openFile(reference);
    try {
      await readFile(file.source, reference.name);
    } catch (readError) {
      const message = describeError(readError);
      if (message === null) throw readError;
      setError({ fileName: reference.name, message });
    } finally {
      file.close();
    }
  }, t("common.fileOpenFailed"));

  return { ...action, error };
}
