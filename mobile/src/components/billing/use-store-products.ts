import { useEffect, useState } from "react";

import type { StoreProduct } from "@/services/billing";
import { useServices } from "@/services/services-context";

export type StoreProducts =
  | { status: "loading" }
  | { status: "failed"; retry: () => void }
  | { status: "loaded"; products: StoreProduct[] };

export function useStoreProducts(): StoreProducts {
  const { billing } = useServices();
  const [state, setState] = useState<StoreProducts>({ status: "loading" });
  const isLoading = state.status === "loading";

  useEffect(() => {
    if (!isLoading) return;
    billing.listProducts().then(
      (products) => setState({ status: "loaded", products }),
      () => setState({ status: "failed", retry: () => setState({ status: "loading" }) }),
    );
  }, [billing, isLoading]);

  return state;
}
