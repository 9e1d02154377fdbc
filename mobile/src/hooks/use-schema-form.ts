import { toNestErrors } from "@hookform/resolvers";
import { describeIssue } from "@layerworth/core/i18n/validation-message";
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { useFormatter } from "@/i18n/locale-provider";

/** Creates a form that validates with `schema` as the owner types, in the owner's language. */
export function useSchemaForm<Values extends FieldValues>(
  schema: z.ZodType<Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
  { isReadOnly = false }: { isReadOnly?: boolean } = {},
): UseFormReturn<Values> {
  const { t } = useTranslation();
  const formatter = useFormatter();

  const resolver: Resolver<Values> = (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      const message = describeIssue(issue, formatter);
      errors[issue.path.join(".")] ??= {
        type: issue.code,
        message: t(message.key, message.values),
      };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };

  return useForm<Values>({ resolver, defaultValues, mode: "onChange", disabled: isReadOnly });
}
