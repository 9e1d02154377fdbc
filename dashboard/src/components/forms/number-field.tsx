import type { ComponentProps, ReactNode } from "react";

import { TextField } from "../ui/field";

export function NumberField(props: ComponentProps<typeof TextField>): ReactNode {
  return <TextField inputMode="decimal" inputClassName="font-mono" {...props} />;
}
