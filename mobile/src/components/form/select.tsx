import { RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";

import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/theme/theme";

import { Field, type FieldLabels, useInputBoxStyle } from "./field";
import { SearchInput } from "./search-input";
import { OptionMenu, OptionRow, type SelectOption } from "./select-option";
import { type ListSide, useListPlacement } from "./use-list-placement";

export type { SelectOption };

const SEARCHABLE_OPTION_COUNT = 9;
const LIST_MAX_HEIGHT = 320;

export interface SelectProps<Value extends string> extends FieldLabels {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  placeholder?: string;
  isDisabled?: boolean;
}

/**
 * The dropdown's own trigger has no role and shows an action as if it were chosen. So it is kept
 * invisible, where it anchors the list, and a button that always shows `value` opens it.
 */
export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  const { options, value, onChange, placeholder, isDisabled = false, ...labels } = props;
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const dropdownRef = useRef<IDropdownRef>(null!);
  const anchorRef = useRef<View>(null);
  const [position, setPosition] = useState<ListSide | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [query, setQuery] = useState("");
  const isOpen = position !== null;
  const boxStyle = useInputBoxStyle(isOpen, labels.error !== undefined);
  const selectedOption = options.find((option) => option.value === value);
  const selectedLabel = selectedOption?.label ?? placeholder ?? t("common.choose");
  const isSearchable = options.length >= SEARCHABLE_OPTION_COUNT;
  const placement = useListPlacement(position ?? "bottom", isSearchable);

  function openList(): void {
    anchorRef.current?.measureInWindow((_x, y) => {
      setPosition(y > windowHeight / 2 ? "top" : "bottom");
      dropdownRef.current.open();
    });
  }

  async function showOptions(): Promise<void> {
    Keyboard.dismiss();
    const hasVoiceOver = Platform.OS === "ios" && (await AccessibilityInfo.isScreenReaderEnabled());
    if (hasVoiceOver) setIsMenuOpen(true);
    else openList();
  }

  // The page scrolls while the keyboard closes, which can move the field to the other half.
  const repositionList = useEffectEvent(openList);
  useEffect(() => {
    if (!isOpen || isSearchable) return;
    const subscription = Keyboard.addListener("keyboardDidHide", () => repositionList());
    return () => subscription.remove();
  }, [isOpen, isSearchable]);

  return (
    <Field {...labels}>
      <View ref={anchorRef} collapsable={false}>
        <View aria-hidden={!isOpen} style={styles.anchor}>
          <Dropdown
            ref={dropdownRef}
            data={options.map((option) => ({
              ...option,
              searchText: `${option.label} ${option.description ?? ""}`,
            }))}
            searchField="searchText"
            labelField="label"
            valueField="value"
            value={value}
            accessibilityLabel={t("common.choose")}
            placeholder=""
            selectedTextProps={{ style: styles.hidden }}
            renderRightIcon={() => null}
            style={styles.dropdown}
            // The other modes depend on a guess that takes many low-density phones for tablets.
            mode="auto"
            dropdownPosition={position ?? "bottom"}
            backgroundColor={isSearchable ? colours.backdrop : undefined}
            inverted={false}
            autoScroll={false}
            maxHeight={LIST_MAX_HEIGHT}
            activeColor={colours.raised}
            containerStyle={[
              styles.list,
              placement,
              { backgroundColor: colours.card, borderColor: colours.inputBorder },
            ]}
            search={isSearchable}
            onChangeText={setQuery}
            renderInputSearch={(onSearch) => (
              <View style={styles.search}>
                <SearchInput label={t("common.search")} value={query} onChange={onSearch} />
              </View>
            )}
            renderItem={(option) => (
              <OptionRow option={option} isSelected={option.value === value} />
            )}
            onChange={(option: SelectOption<Value>) => onChange(option.value)}
            onBlur={() => setPosition(null)}
          />
        </View>
        <Touchable
          role="combobox"
          aria-label={labels.label}
          aria-valuetext={selectedLabel}
          aria-expanded={isOpen}
          disabled={isDisabled}
          onPress={() => void showOptions()}
          style={[boxStyle, styles.trigger, isDisabled && { borderColor: colours.border }]}
        >
          <Row>
            {selectedOption?.leading}
            <Text
              variant="input"
              tone={selectedOption ? undefined : "neutral"}
              numberOfLines={1}
              fill
            >
              {selectedLabel}
            </Text>
            <Icon icon={ChevronDown} tone="neutral" size={18} />
          </Row>
        </Touchable>
      </View>
      {isMenuOpen && (
        <OptionMenu
          options={options}
          value={value}
          onChange={onChange}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", inset: 0 },
  dropdown: { flex: 1 },
  hidden: { display: "none" },
  trigger: { justifyContent: "center" },
  list: { borderWidth: 1, borderRadius: RADIUS.card, overflow: "hidden" },
  search: { padding: SPACING.sm },
});
