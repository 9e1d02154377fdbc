import { SPACING } from "@layerworth/core/theme/tokens";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";

import { TextInput } from "./text-input";

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchInput({ label, value, onChange }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextInput
      role="searchbox"
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      onSubmitEditing={() => Keyboard.dismiss()}
      leading={<Icon icon={Search} tone="neutral" size={18} />}
      trailing={
        value !== "" && (
          <View style={{ marginRight: -SPACING.md }}>
            <IconButton
              icon={X}
              tone="neutral"
              label={t("common.clearSearch")}
              onPress={() => onChange("")}
            />
          </View>
        )
      }
    />
  );
}
