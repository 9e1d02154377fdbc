import { RADIUS } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useTheme } from "@/theme/theme";

import { Stack } from "./stack";

/** Stands in for content that is loading, with one block for each of `heights`. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <Stack accessible role="progressbar" aria-label={t("common.loading")}>
      {heights.map((height, index) => (
        <View
          key={index}
          style={{ height, borderRadius: RADIUS.card, backgroundColor: colours.raised }}
        />
      ))}
    </Stack>
  );
}
