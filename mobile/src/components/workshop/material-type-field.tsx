import { DENSITY_BY_MATERIAL_TYPE } from "@layerworth/core/workshop/material";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Select } from "@/components/form/select";
import { TextInput } from "@/components/form/text-input";

const STANDARD_TYPES: string[] = Object.keys(DENSITY_BY_MATERIAL_TYPE);
const OTHER_TYPE = "other";

interface MaterialTypeFieldProps {
  value: string;
  onChange: (type: string) => void;
  error?: string;
  isDisabled?: boolean;
}

export function MaterialTypeField(props: MaterialTypeFieldProps): ReactElement {
  const { value, onChange, error, isDisabled } = props;
  const { t } = useTranslation();
  const [isOther, setIsOther] = useState(!STANDARD_TYPES.includes(value));

  return (
    <>
      <Select
        label={t("shared.field.type")}
        options={[
          ...STANDARD_TYPES.map((type) => ({ value: type, label: type })),
          { value: OTHER_TYPE, label: t("workshop.materials.otherType") },
        ]}
        value={isOther ? OTHER_TYPE : value}
        isDisabled={isDisabled}
        onChange={(type) => {
          setIsOther(type === OTHER_TYPE);
          onChange(type === OTHER_TYPE ? "" : type);
        }}
      />
      {isOther && (
        <TextInput
          label={t("workshop.materials.typeName")}
          placeholder="PETG-CF"
          autoCapitalize="characters"
          autoCorrect={false}
          readOnly={isDisabled}
          value={value}
          onChangeText={onChange}
          error={error}
        />
      )}
    </>
  );
}
