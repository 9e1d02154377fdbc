import {
  formatTypedAmount,
  formatTypedNumber,
  parseTypedNumber,
} from "@layerworth/core/formatting/typed-number";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/i18n/locale-provider";

import { TextInput, type TextInputProps } from "./text-input";

export interface NumberInputOptions extends Omit<
  TextInputProps,
  "value" | "onChange" | "onChangeText"
> {
  /** The value of an empty field. Null makes a field optional, or required if its schema says so. */
  emptyValue?: 0 | null;
  isInteger?: boolean;
  /** Shows a prefilled 22.5 as "22.50". */
  isAmount?: boolean;
}

interface NumberInputProps extends NumberInputOptions {
  value: number | null;
  /** Receives NaN for text that is not a number, which every schema rejects. */
  onChange: (value: number | null) => void;
}

/** Keeps the typed text for as long as it stands for `value`, so that "1." is not rewritten. */
export function NumberInput({
  value,
  onChange,
  emptyValue = 0,
  isInteger = false,
  isAmount = false,
  error,
  ...inputProps
}: NumberInputProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator, groupingSeparator } = useFormatter();
  const [typedText, setTypedText] = useState("");

  function parseValue(text: string): number | null {
    const typedNumber = parseTypedNumber(text, groupingSeparator);
    if (typedNumber.kind === "number") return typedNumber.value;
    return typedNumber.kind === "empty" ? emptyValue : NaN;
  }

  function getText(): string {
    if (Object.is(parseValue(typedText), value)) return typedText;
    const hasNumber = value !== null && value !== emptyValue && Number.isFinite(value);
    const formatValue = isAmount ? formatTypedAmount : formatTypedNumber;
    return hasNumber ? formatValue(value, decimalSeparator) : "";
  }

  const text = getText();
  const isAmbiguous = parseTypedNumber(text, groupingSeparator).kind === "ambiguous";

  return (
    <TextInput
      isMono
      inputMode={isInteger ? "numeric" : "decimal"}
      placeholder={emptyValue === 0 ? "0" : undefined}
      selectTextOnFocus
      value={text}
      onChangeText={(nextText) => {
        setTypedText(nextText);
        onChange(parseValue(nextText));
      }}
      error={
        isAmbiguous
          ? t("shared.validation.ambiguousNumber", { separator: decimalSeparator })
          : error
      }
      {...inputProps}
    />
  );
}
