import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";

import { PaywallScreen } from "@/screens/billing/paywall-screen";
import { CALCULATOR_SCREENS } from "@/screens/calculator/screen-definitions";
import { DATA_SCREENS } from "@/screens/data/screen-definitions";
import { DOCUMENT_SCREENS } from "@/screens/documents/screen-definitions";
import { OnboardingScreen } from "@/screens/onboarding/onboarding-screen";
import { ORDER_SCREENS } from "@/screens/orders/screen-definitions";
import { SYNC_SCREENS } from "@/screens/sync/screen-definitions";
import { WORKSHOP_SCREENS } from "@/screens/workshop/screen-definitions";
import { useStoredValue, useStores } from "@/store/stores-context";

import type { RootParams, ScreenDefinition } from "./routes";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<RootParams>();

const SCREENS: ScreenDefinition[] = [
  { name: "Paywall", component: PaywallScreen, isModal: true },
  ...CALCULATOR_SCREENS,
  ...DATA_SCREENS,
  ...DOCUMENT_SCREENS,
  ...ORDER_SCREENS,
  ...SYNC_SCREENS,
  ...WORKSHOP_SCREENS,
];

/** iOS presents a native modal above Paper's dialogs and menus, so a modal is a card that rises. */
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: "slide_from_bottom",
  animationDuration: 250,
  gestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const { hasFinishedOnboarding } = useStoredValue(useStores().preferences);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasFinishedOnboarding ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {SCREENS.map(({ name, component, isModal }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={isModal ? MODAL_OPTIONS : undefined}
        />
      ))}
    </Stack.Navigator>
  );
}
