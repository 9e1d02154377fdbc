import { SPACING, type Tone } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Modal, Portal } from "react-native-paper";

import { IconButton } from "./icon-button";
import { LinkRow, RowGroup } from "./link-row";

export interface MenuAction {
  icon: LucideIcon;
  title: string;
  description?: string;
  tone?: Tone;
  onPress: () => void;
}

/** A header button that lists further actions at the bottom of the screen, within a thumb's reach. */
export function ActionMenu({ actions }: { actions: readonly MenuAction[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: MenuAction): void {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t("common.moreActions")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Portal>
          <Modal
            visible
            onDismiss={() => setIsOpen(false)}
            overlayAccessibilityLabel={t("common.close")}
            style={styles.overlay}
            contentContainerStyle={styles.menu}
          >
            <ScrollView>
              <RowGroup>
                {actions.map((action) => (
                  <LinkRow
                    key={action.title}
                    {...action}
                    trailingIcon={null}
                    onPress={() => runAction(action)}
                  />
                ))}
              </RowGroup>
            </ScrollView>
          </Modal>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
  menu: { margin: SPACING.lg, maxHeight: "85%", shadowColor: "transparent" },
});
