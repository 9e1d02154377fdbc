import Bolt from "lucide-react-native/icons/bolt";
import type { ReactElement } from "react";

import { IconTile } from "@/components/ui/icon-tile";
import { ListCard } from "@/components/ui/list-card";
import { Text } from "@/components/ui/text";
import { RecordList } from "@/components/workshop/record-list";
import { useFormatter } from "@/i18n/locale-provider";
import { useProfile } from "@/store/stores-context";

export function HardwareScreen(): ReactElement {
  const formatter = useFormatter();
  const { currency } = useProfile();

  return (
    <RecordList
      collection="hardware"
      icon={Bolt}
      renderCard={({ record, onPress }) => (
        <ListCard
          title={record.name}
          leading={<IconTile icon={Bolt} size={36} />}
          accessory={
            <Text variant="bodyStrong" isMono>
              {formatter.formatRate(record.unitCost, currency)}
            </Text>
          }
          onPress={onPress}
        />
      )}
    />
  );
}
