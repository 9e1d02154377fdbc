import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import Calculator from "lucide-react-native/icons/calculator";
import CircleUser from "lucide-react-native/icons/circle-user";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Wrench from "lucide-react-native/icons/wrench";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "@/components/ui/icon";
import { AccountScreen } from "@/screens/account/account-screen";
import { CalculatorScreen } from "@/screens/calculator/calculator-screen";
import { OrdersScreen } from "@/screens/orders/orders-screen";
import { WorkshopScreen } from "@/screens/workshop/workshop-screen";
import { useTheme } from "@/theme/theme";
import { FONTS } from "@/theme/typography";

import type { TabParams } from "./routes";

const Tab = createBottomTabNavigator<TabParams>();
const TAB_BAR_HEIGHT = 58;

interface TabDefinition {
  name: keyof TabParams;
  labelKey: "calculator" | "orders" | "workshop" | "account";
  icon: LucideIcon;
  component: ComponentType;
}

const TABS: TabDefinition[] = [
  { name: "Calculator", labelKey: "calculator", icon: Calculator, component: CalculatorScreen },
  { name: "Orders", labelKey: "orders", icon: ClipboardList, component: OrdersScreen },
  { name: "Workshop", labelKey: "workshop", icon: Wrench, component: WorkshopScreen },
  { name: "Account", labelKey: "account", icon: CircleUser, component: AccountScreen },
];

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colours.primary,
        tabBarInactiveTintColor: colours.mutedText,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopWidth: 1, elevation: 0 },
      }}
    >
      {TABS.map(({ name, labelKey, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ color }) => <Icon icon={icon} colour={color} size={22} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
