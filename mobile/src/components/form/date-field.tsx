import { getLocalDate, parseLocalDate } from "@layerworth/core/formatting/dates";
import Calendar from "lucide-react-native/icons/calendar";
import { type ReactElement, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { DatePickerModal, de, en, es, pt, registerTranslation } from "react-native-paper-dates";

import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatter, useLanguage } from "@/i18n/locale-provider";

import { Field, type FieldBinding, type FieldLabels, useInputBoxStyle } from "./field";

for (const [language, translation] of Object.entries({ en, de, es, pt })) {
  registerTranslation(language, translation);
}

const YEAR_RANGE = { startYear: 2000, endYear: 2100 };

/** Edits a YYYY-MM-DD value. */
export function DateField<Values extends FieldValues>({
  control,
  name,
  ...labels
}: FieldBinding<Values, string> & FieldLabels): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useInputBoxStyle(isOpen, fieldState.invalid);
  const dateText = formatter.formatDate(field.value);

  return (
    <Field error={fieldState.error?.message} {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${dateText}`}
        disabled={field.disabled}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[boxStyle, { justifyContent: "center" }]}
      >
        <Row>
          <Text variant="input" fill>
            {dateText}
          </Text>
          <Icon icon={Calendar} tone="neutral" size={18} />
        </Row>
      </Touchable>
      {isOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={language}
          label={labels.label}
          saveLabel={t("common.done")}
          startWeekOnMonday={language === "de" || language === "es"}
          inputEnabled={false}
          {...YEAR_RANGE}
          date={parseLocalDate(field.value)}
          onDismiss={() => setIsOpen(false)}
          onConfirm={({ date }) => {
            if (date) field.onChange(getLocalDate(date));
            setIsOpen(false);
          }}
        />
      )}
    </Field>
  );
}
