import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function PaywallScreen(): ReactElement {
  return (
    <Screen title="Paywall" exit="none">
      {null}
    </Screen>
  );
}
