import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { FieldBinding } from "./field";
import { Select, type SelectProps } from "./select";

type SelectFieldProps<Values extends FieldValues> = FieldBinding<Values, string> &
  Omit<SelectProps<string>, "value" | "onChange">;

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...selectProps
}: SelectFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select
      value={field.value}
      onChange={field.onChange}
      isDisabled={field.disabled}
      error={fieldState.error?.message}
      {...selectProps}
    />
  );
}
