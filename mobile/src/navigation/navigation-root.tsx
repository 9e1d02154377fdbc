import { NavigationContainer } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { FailureView } from "@/components/app/failure-view";
import { SyncTriggers } from "@/components/sync/sync-triggers";
import { ConfirmProvider } from "@/components/ui/confirm-dialog";
import { useEntitlementRefresh } from "@/hooks/use-entitlement-refresh";
import { createNavigationTheme } from "@/theme/library-themes";
import { useTheme } from "@/theme/theme";

import { RootNavigator } from "./root-navigator";

export function NavigationRoot(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useEntitlementRefresh();

  return (
    <ErrorBoundary
      fallbackRender={({ error, resetErrorBoundary }) => (
        <FailureView error={error} onRetry={resetErrorBoundary} />
      )}
    >
      <ConfirmProvider>
        <NavigationContainer theme={navigationTheme}>
          <RootNavigator />
          <SyncTriggers />
        </NavigationContainer>
      </ConfirmProvider>
    </ErrorBoundary>
  );
}
