import { describeIssue } from "@layerworth/core/i18n/validation-message";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { NumberInput, type NumberInputOptions } from "@/components/form/number-input";
import { useFormatter } from "@/i18n/locale-provider";

interface CheckedNumberInputProps extends Omit<NumberInputOptions, "emptyValue"> {
  schema: z.ZodType<number>;
  value: number;
  onChange: (value: number) => void;
}

/** A number input outside a form, which shows what `schema` allows. */
export function CheckedNumberInput({
  schema,
  onChange,
  ...props
}: CheckedNumberInputProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const issue = schema.safeParse(props.value).error?.issues[0];
  const message = issue && describeIssue(issue, formatter);
  return (
    <NumberInput
      {...props}
      onChange={(value) => onChange(value ?? 0)}
      error={message && t(message.key, message.values)}
    />
  );
}
