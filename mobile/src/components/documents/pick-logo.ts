import { checkLogo, type LogoErrorCode, MAX_LOGO_BYTES } from "@layerworth/core/workshop/logo";

import type { Services } from "@/services/services";

export type LogoPick = { logoHash: string } | { errorCode: LogoErrorCode };

/** Stores the picked file if it is a valid logo. Resolves with null when the owner cancels. */
export async function pickLogo({ fileService, logoStore }: Services): Promise<LogoPick | null> {
  // Any image can be picked, because a file's extension may not match its content.
  const reference = await fileService.pickFile(["image/*"]);
  if (reference === null) return null;

  const file = await fileService.openFile(reference);
  try {
    if (file.source.size > MAX_LOGO_BYTES) return { errorCode: "tooLarge" };
    const bytes = await file.source.read(0, file.source.size);
    const errorCode = checkLogo(bytes);
    return errorCode === null ? { logoHash: await logoStore.saveLogo(bytes) } : { errorCode };
  } finally {
    file.close();
  }
}
