import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useAction } from "./use-action";

export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  return useAction((url: string) => Linking.openURL(url), t("common.linkOpenFailed")).run;
}
