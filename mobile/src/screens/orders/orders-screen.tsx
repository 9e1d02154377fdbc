import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function OrdersScreen(): ReactElement {
  return (
    <Screen title="Orders" exit="none">
      {null}
    </Screen>
  );
}
