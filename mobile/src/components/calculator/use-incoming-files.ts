import { StackActions } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { useRootNavigation } from "@/navigation/routes";
import type { FileReference } from "@/services/services";
import { useServices } from "@/services/services-context";

/**
 * Imports a file that another app opens with this one, once the calculator is in front. A form with
 * unsaved changes asks before it closes; until it does, the file waits.
 */
export function useIncomingFiles(importFile: (file: FileReference) => Promise<void>): void {
  const { fileService } = useServices();
  const navigation = useRootNavigation();
  const waitingFileRef = useRef<FileReference | null>(null);

  const importWaitingFile = useEffectEvent(() => {
    const file = waitingFileRef.current;
    waitingFileRef.current = null;
    if (file) void importFile(file);
  });

  useEffect(() => navigation.addListener("focus", () => importWaitingFile()), [navigation]);
  useEffect(
    () =>
      fileService.subscribeToIncomingFiles((file) => {
        waitingFileRef.current = file;
        if (navigation.isFocused()) importWaitingFile();
        else navigation.dispatch(StackActions.popTo("Tabs", { screen: "Calculator" }));
      }),
    [fileService, navigation],
  );
}
