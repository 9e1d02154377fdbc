import type { ReactElement } from "react";
import { type FieldValues, useController } from "react-hook-form";

import type { FieldBinding } from "./field";
import { TextInput, type TextInputProps } from "./text-input";

type TextFieldProps<Values extends FieldValues> = FieldBinding<Values, string> & TextInputProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextInput
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      readOnly={field.disabled}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
