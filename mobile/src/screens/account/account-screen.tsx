import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function AccountScreen(): ReactElement {
  return (
    <Screen title="Account" exit="none">
      {null}
    </Screen>
  );
}
