import type { ColumnField, ImportTarget } from "@layerworth/core/catalog-import/fields";
import { SPACING } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCardStyle } from "@/components/ui/card";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useFormatter } from "@/i18n/locale-provider";
import { useTheme } from "@/theme/theme";

import { useFieldText } from "./use-field-text";

const COLUMN_WEIGHTS = [5, 4, 3];

interface Example {
  fields: ColumnField[];
  rows: (string | number)[][];
}

function useExample(target: ImportTarget): Example {
  const { t } = useTranslation();
  const [printer, material, hardware] = (["printers", "materials", "hardware"] as const).map(
    (collection) => t(`data.import.example.${collection}`),
  ) as [string, string, string];
  const examples: Record<ImportTarget, Example> = {
    printers: {
      fields: ["name", "powerW", "price"],
      rows: [
        ["P1S", "105 W", 399],
        ["MK4S", "80 W", 1009],
        ["Saturn 4", "70 W", 399],
      ],
    },
    materials: {
      fields: ["name", "colour", "price"],
      rows: [
        ["PLA Matte", "#111111", 19.99],
        ["PETG", "#1d5fd6", 22.5],
        ["TPU 95A", "#d62828", 34],
      ],
    },
    hardware: {
      fields: ["name", "packSize", "price"],
      rows: [
        ["M3 × 8", "100", 4.5],
        ["M4 × 12", "50", 3.9],
        ["608ZZ", "10", 6],
      ],
    },
    mixed: {
      fields: ["name", "category", "price"],
      rows: [
        ["P1S", printer, 399],
        ["PLA Matte", material, 19.99],
        ["M3 × 8", hardware, 0.05],
      ],
    },
  };
  return examples[target];
}

/** A picture of a spreadsheet that suits `target`. Screen readers skip it. */
export function ExampleSheet({ target }: { target: ImportTarget }): ReactElement {
  const { colours } = useTheme();
  const formatter = useFormatter();
  const { getLabel } = useFieldText();
  const { fields, rows } = useExample(target);
  const formatCell = (cell: string | number): string =>
    typeof cell === "string" ? cell : cell.toFixed(2).replace(".", formatter.decimalSeparator);
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: 1 };

  return (
    <View aria-hidden style={useCardStyle()}>
      {[fields.map(getLabel), ...rows].map((cells, rowIndex) => (
        <Row
          key={rowIndex}
          gap="none"
          align="stretch"
          style={rowIndex > 0 && { borderTopWidth: 1, borderColor: colours.border }}
        >
          <View style={[styles.rowNumber, { backgroundColor: colours.raised }]}>
            <Text variant="caption" tone="neutral" isMono align="center" {...lineProps}>
              {rowIndex + 1}
            </Text>
          </View>
          {cells.map((cell, columnIndex) => (
            <View
              key={columnIndex}
              style={[
                styles.cell,
                { flex: COLUMN_WEIGHTS[columnIndex], borderColor: colours.border },
              ]}
            >
              <Text
                variant={rowIndex === 0 ? "captionStrong" : "caption"}
                tone={rowIndex === 0 ? "primary" : undefined}
                isMono={rowIndex > 0}
                align={columnIndex === cells.length - 1 ? "right" : "left"}
                {...lineProps}
              >
                {formatCell(cell)}
              </Text>
            </View>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rowNumber: { width: 28, justifyContent: "center" },
  cell: { padding: SPACING.sm, borderLeftWidth: 1 },
});
