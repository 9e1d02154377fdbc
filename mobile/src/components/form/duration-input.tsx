import { MAX_PRINT_MINUTES } from "@layerworth/core/orders/job";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Row } from "@/components/ui/stack";
import { useFormatter } from "@/i18n/locale-provider";

import { Field, type FieldLabels } from "./field";
import { NumberInput } from "./number-input";

interface DurationParts {
  hours: number;
  minutes: number;
}

/** Returns NaN for a negative part, which a larger other part would otherwise hide. */
function sumMinutes({ hours, minutes }: DurationParts): number {
  return hours < 0 || minutes < 0 ? NaN : Math.round(hours * 60 + minutes);
}

interface DurationInputProps extends Omit<FieldLabels, "error"> {
  /** In minutes. */
  value: number;
  onChange: (minutes: number) => void;
  hasError: boolean;
}

/** Hours and minutes. Either can hold the whole time, such as 2.5 h or 150 min. */
export function DurationInput({
  value,
  onChange,
  hasError,
  ...labels
}: DurationInputProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [typedParts, setTypedParts] = useState<DurationParts>({ hours: 0, minutes: 0 });
  const parts = Object.is(sumMinutes(typedParts), value)
    ? typedParts
    : { hours: Math.floor(value / 60), minutes: value % 60 };
  const limit = formatter.formatNumber(MAX_PRINT_MINUTES / 60);

  function renderPart(name: keyof DurationParts, unit: string): ReactElement {
    return (
      <View style={{ flex: 1 }}>
        <NumberInput
          label={t(`common.duration.${name}`)}
          isLabelHidden
          isInvalid={hasError}
          unit={unit}
          value={parts[name]}
          onChange={(partValue) => {
            const nextParts = { ...parts, [name]: partValue ?? 0 };
            setTypedParts(nextParts);
            onChange(sumMinutes(nextParts));
          }}
        />
      </View>
    );
  }

  return (
    <Field {...labels} error={hasError ? t("common.duration.error", { limit }) : undefined}>
      <Row gap="md" align="flex-start">
        {renderPart("hours", "h")}
        {renderPart("minutes", "min")}
      </Row>
    </Field>
  );
}
