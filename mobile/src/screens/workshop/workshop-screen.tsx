import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function WorkshopScreen(): ReactElement {
  return (
    <Screen title="Workshop" exit="none">
      {null}
    </Screen>
  );
}
