import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useLayoutEffect } from "react";
import { RouterProvider } from "react-router/dom";

import { queryClient } from "./data/query-client";
import { LocaleProvider } from "./i18n/locale-provider";
import { usePreferences } from "./preferences";
import { router } from "./router";

export function App(): ReactNode {
  const colourScheme = usePreferences((state) => state.colourScheme);

  useLayoutEffect(() => {
    document.documentElement.style.colorScheme = colourScheme === "system" ? "" : colourScheme;
  }, [colourScheme]);

  return (
    <LocaleProvider>
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
    </LocaleProvider>
  );
}
