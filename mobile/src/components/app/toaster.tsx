import { RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster as SonnerToaster } from "sonner-native";

import { Icon } from "@/components/ui/icon";
import { useTheme } from "@/theme/theme";
import { TEXT_STYLES } from "@/theme/typography";

/** Toasts appear below the header, so that they cover neither its buttons nor the keyboard. */
const HEADER_CLEARANCE = 64;

export function Toaster(): ReactElement {
  const { scheme, colours } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <SonnerToaster
      theme={scheme}
      position="top-center"
      offset={insets.top + HEADER_CLEARANCE}
      visibleToasts={1}
      duration={3000}
      icons={{
        success: <Icon icon={CircleCheck} tone="success" />,
        error: <Icon icon={CircleAlert} tone="danger" />,
        info: <Icon icon={Info} tone="primary" />,
      }}
      toastOptions={{
        style: {
          padding: SPACING.md,
          borderWidth: 1,
          borderRadius: RADIUS.card,
          borderColor: colours.inputBorder,
          backgroundColor: colours.raised,
        },
        titleStyle: { ...TEXT_STYLES.body, fontWeight: "400", color: colours.text },
      }}
    />
  );
}
