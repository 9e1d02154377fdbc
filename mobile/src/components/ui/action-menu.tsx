import type { Tone } from "@layerworth/core/theme/tokens";
import type { LucideIcon } from "lucide-react-native";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { IconButton } from "./icon-button";
import { LinkRow, RowGroup } from "./link-row";
import { Overlay } from "./overlay";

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
        <Overlay position="bottom" onDismiss={() => setIsOpen(false)}>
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
        </Overlay>
      )}
    </>
  );
}
