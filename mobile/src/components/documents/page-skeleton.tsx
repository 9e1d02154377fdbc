import { A4_PAGE } from "@layerworth/core/documents/print-document";
import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useCardStyle } from "@/components/ui/card";
import { Skeleton } from "@/components/ui/skeleton";

/** The outline of a page, shown while its PDF is rendered. */
export function PageSkeleton(): ReactElement {
  return (
    <View style={[useCardStyle(), styles.page]}>
      <Skeleton heights={[40, 20, 44, 12, 12, 12, 72]} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { aspectRatio: A4_PAGE.width / A4_PAGE.height, padding: SPACING.xl },
});
