import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function CalculatorScreen(): ReactElement {
  return (
    <Screen title="Calculator" exit="none">
      {null}
    </Screen>
  );
}
