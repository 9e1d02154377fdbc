import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";

import { createPaperTheme } from "@/theme/library-themes";
import { PaperIcon } from "@/theme/paper-icon";
import { useTheme } from "@/theme/theme";

import { Toaster } from "./toaster";

const PAPER_SETTINGS = { icon: PaperIcon };

/** Paper draws dialogs from here, so they see only the contexts that are provided above this. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colours.background }}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
      <Toaster />
    </GestureHandlerRootView>
  );
}
