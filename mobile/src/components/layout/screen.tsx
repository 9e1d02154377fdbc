import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { useRootNavigation } from "@/navigation/routes";

import { Header } from "./header";
import { ScreenBody, type ScreenBodyProps } from "./screen-body";

interface ScreenProps extends ScreenBodyProps {
  title: string;
  subtitle?: string;
  /** A tab has no exit; a modal closes; any other screen goes back. */
  exit?: "back" | "close" | "none";
  actions?: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, exit = "back", actions, ...bodyProps } = props;
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <View style={{ flex: 1 }}>
      <Header
        title={title}
        subtitle={subtitle}
        actions={actions}
        leading={
          exit !== "none" && (
            <IconButton
              icon={exit === "back" ? ArrowLeft : X}
              label={t(`common.${exit}`)}
              onPress={() => navigation.goBack()}
            />
          )
        }
      />
      <ScreenBody {...bodyProps} />
    </View>
  );
}
