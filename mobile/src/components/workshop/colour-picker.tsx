import { MIN_TOUCH_SIZE } from "@layerworth/core/theme/tokens";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TextInput } from "@/components/form/text-input";
import { Row, Stack } from "@/components/ui/stack";
import { Swatch } from "@/components/ui/swatch";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/theme/theme";

const PALETTE = {
  black: "#16181d",
  grey: "#8a8f9c",
  silver: "#c5c9d3",
  white: "#f4f4f0",
  beige: "#e3cfa8",
  brown: "#7a4b2a",
  red: "#d92b2b",
  orange: "#f2771a",
  gold: "#d9a521",
  yellow: "#f7d51d",
  lime: "#8fd130",
  green: "#1e9e4f",
  teal: "#12a5a5",
  skyBlue: "#62b8f0",
  blue: "#1f6fe0",
  navy: "#1c2f73",
  purple: "#7d3fc9",
  pink: "#ef6fae",
} as const;

const COLOUR_NAMES = Object.keys(PALETTE) as (keyof typeof PALETTE)[];

/** Accepts a colour code as makers print it: with or without "#", in either letter case. */
function normalizeColourCode(text: string): string {
  return `#${text.trim().replace(/^#/, "").toLowerCase()}`;
}

interface ColourPickerProps {
  value: string;
  onChange: (colour: string) => void;
  hasError: boolean;
  isDisabled?: boolean;
}

export function ColourPicker({
  value,
  onChange,
  hasError,
  isDisabled,
}: ColourPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const [typedText, setTypedText] = useState<string | null>(null);
  const isTypedTextCurrent = typedText !== null && normalizeColourCode(typedText) === value;

  return (
    <Stack gap="sm">
      <Row role="radiogroup" aria-label={t("shared.field.colour")} gap="none" wrap>
        {COLOUR_NAMES.map((name) => (
          <Stack key={name} align="center" style={styles.cell}>
            <Touchable
              role="radio"
              aria-label={t(`workshop.colours.${name}`)}
              aria-checked={PALETTE[name] === value}
              disabled={isDisabled}
              onPress={() => onChange(PALETTE[name])}
              style={[
                styles.option,
                { borderColor: PALETTE[name] === value ? colours.primary : "transparent" },
              ]}
            >
              <Swatch colour={PALETTE[name]} size={34} />
            </Touchable>
          </Stack>
        ))}
      </Row>
      <TextInput
        label={t("workshop.materials.colourCode")}
        isMono
        autoCapitalize="characters"
        autoCorrect={false}
        readOnly={isDisabled}
        leading={<Swatch colour={hasError ? "transparent" : value} />}
        value={isTypedTextCurrent ? typedText : value.toUpperCase()}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(normalizeColourCode(text));
        }}
        error={hasError ? t("workshop.materials.colourCodeError") : undefined}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { width: "16.66%", paddingVertical: 2 },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 2,
  },
});
