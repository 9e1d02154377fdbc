import { SPACING } from "@layerworth/core/theme/tokens";
import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useBottomInset } from "./screen-body";

function ListGap(): ReactElement {
  return <View style={{ height: SPACING.md }} />;
}

/** A virtualised list of cards, for a screen with `isScrollable={false}`. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <FlashList
      ItemSeparatorComponent={ListGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList would otherwise hold its position and hide a record that sorts to the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ padding: SPACING.lg, paddingBottom: SPACING.xl + bottomInset }}
      {...props}
    />
  );
}
