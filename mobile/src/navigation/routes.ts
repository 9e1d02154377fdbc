import type { PaywallReason } from "@layerworth/core/entitlements/limits";
import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { ComponentType } from "react";

import type { CalculatorParams, CalculatorResults } from "./params/calculator";
import type { DataParams } from "./params/data";
import type { DocumentParams } from "./params/documents";
import type { OrderParams, OrderResults } from "./params/orders";
import type { SyncParams, SyncResults } from "./params/sync";
import type { WorkshopParams, WorkshopResults } from "./params/workshop";
import type { ResultRequest } from "./screen-result-request";

export type TabParams = {
  Calculator: undefined;
  Orders: undefined;
  Workshop: undefined;
  Account: undefined;
};

export type RootParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Paywall: { reason?: PaywallReason } & ResultRequest;
} & CalculatorParams &
  DataParams &
  DocumentParams &
  OrderParams &
  SyncParams &
  WorkshopParams;

/** What a screen returns to the one that opened it. See `screen-results.ts`. */
export type ScreenResults = { Paywall: true } & CalculatorResults &
  OrderResults &
  SyncResults &
  WorkshopResults;

export type ScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;

export type ScreenDefinition = {
  [Name in keyof RootParams]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** Slides up from the bottom, as forms do. */
    isModal?: boolean;
  };
}[keyof RootParams];

export function useRootNavigation(): NativeStackNavigationProp<RootParams> {
  return useNavigation() as unknown as NativeStackNavigationProp<RootParams>;
}
