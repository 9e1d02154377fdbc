import type { CollectionName } from "@layerworth/core/records/collections";
import type { LucideIcon } from "lucide-react-native";
import Bolt from "lucide-react-native/icons/bolt";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Disc from "lucide-react-native/icons/disc";
import Layers from "lucide-react-native/icons/layers";
import Store from "lucide-react-native/icons/store";

export const ICON_BY_COLLECTION: Record<CollectionName, LucideIcon> = {
  profile: Store,
  printers: Layers,
  materials: Disc,
  hardware: Bolt,
  orders: ClipboardList,
};
