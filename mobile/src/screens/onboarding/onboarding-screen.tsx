import type { ReactElement } from "react";

import { Screen } from "@/components/layout/screen";

export function OnboardingScreen(): ReactElement {
  return (
    <Screen title="Onboarding" exit="none">
      {null}
    </Screen>
  );
}
