import { SPACING } from "@layerworth/core/theme/tokens";
import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, type Ref, useImperativeHandle } from "react";
import { type FieldValues, useFormState, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { toast } from "sonner-native";

import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { useAction } from "@/hooks/use-action";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useRootNavigation } from "@/navigation/routes";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

import { Header } from "./header";
import { ScreenBody } from "./screen-body";

/** Below this width, Cancel is an icon, which leaves the title room. */
const MIN_WIDTH_FOR_CANCEL_LABEL = 370;

export interface FormScreenHandle {
  /** Closes the form without asking about its changes, as after a deletion. */
  close(): void;
}

interface FormHeaderProps<Values extends FieldValues> {
  ref?: Ref<FormScreenHandle>;
  title: string;
  form: UseFormReturn<Values>;
  /** Receives valid values. The form then closes, unless this rejects or resolves with false. */
  onSubmit: (values: Values) => Promise<boolean | void>;
  submitLabel?: string;
}

/** A component of its own, so that a change of the form's state does not render the fields. */
function FormHeader<Values extends FieldValues>({
  ref,
  title,
  form,
  onSubmit,
  submitLabel,
}: FormHeaderProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_CANCEL_LABEL;
  const { isDirty, disabled } = useFormState({ control: form.control });
  const close = useLeaveGuard(isDirty);
  useImperativeHandle(ref, () => ({ close }));

  const submit = useAction(() =>
    form.handleSubmit(
      async (values) => {
        if ((await onSubmit(values)) !== false) close();
      },
      () => toast.error(t("common.checkFields")),
    )(),
  );

  const cancelProps = { label: t("common.cancel"), onPress: () => navigation.goBack() };

  return (
    <Header
      title={title}
      isTitleCentred={!isNarrow}
      leading={
        isNarrow ? (
          <IconButton icon={X} {...cancelProps} />
        ) : (
          <Button
            variant="ghost"
            maxFontScale={BAR_FONT_SCALE_LIMIT}
            style={{ marginLeft: SPACING.xs }}
            {...cancelProps}
          />
        )
      }
      actions={
        <Button
          label={submitLabel ?? t("common.save")}
          maxFontScale={BAR_FONT_SCALE_LIMIT}
          isDisabled={disabled}
          style={{ marginRight: SPACING.md }}
          onPress={submit.run}
        />
      }
    />
  );
}

export function FormScreen<Values extends FieldValues>({
  children,
  footer,
  ...headerProps
}: FormHeaderProps<Values> & { children: ReactNode; footer?: ReactNode }): ReactElement {
  return (
    <View style={{ flex: 1 }}>
      <FormHeader {...headerProps} />
      <ScreenBody footer={footer}>{children}</ScreenBody>
    </View>
  );
}
