import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { FieldBinding } from "./field";
import { NumberInput, type NumberInputOptions } from "./number-input";

type NumberFieldProps<Values extends FieldValues> = FieldBinding<Values, number | null> &
  NumberInputOptions;

export function NumberField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: NumberFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <NumberInput
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      onBlur={onBlur}
      readOnly={field.disabled}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
