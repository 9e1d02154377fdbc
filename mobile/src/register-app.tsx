import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import type { Services } from "@/services/services";

import { App } from "./app";

export function registerApp(services: Services): void {
  function Root(): ReactElement {
    return <App services={services} />;
  }
  registerRootComponent(Root);
}
