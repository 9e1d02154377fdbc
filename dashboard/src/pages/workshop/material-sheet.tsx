import { DENSITY_BY_MATERIAL_TYPE, type Material } from "@layerworth/core/workshop/material";
import { type ReactNode, useId } from "react";
import { useTranslation } from "react-i18next";

import { NumberField } from "../../components/forms/number-field";
import { TextField } from "../../components/ui/field";
import { EditSheet, FieldGroup } from "./edit-sheet";
import { MATERIAL_FORM } from "./material-form";
import { useCurrencySymbol } from "./use-currency-symbol";

export function MaterialSheet({ material }: { material: Material }): ReactNode {
  const { t } = useTranslation();
  const symbol = useCurrencySymbol();
  const typeListId = useId();
  return (
    <EditSheet
      definition={MATERIAL_FORM}
      record={material}
      renderFields={(bindField) => (
        <>
          <FieldGroup title={t("materials.stockAndPrice")}>
            <NumberField
              label={t("shared.field.gramsLeft")}
              unit="g"
              hint={t("materials.gramsLeftHint")}
              {...bindField("gramsLeft")}
            />
            <NumberField
              label={t("shared.field.pricePerKg")}
              unit={`${symbol}/kg`}
              {...bindField("pricePerKg")}
            />
          </FieldGroup>
          <FieldGroup title={t("shared.breakdown.material")}>
            <TextField
              label={t("shared.field.name")}
              className="col-span-full"
              {...bindField("name")}
            />
            <TextField label={t("shared.field.type")} list={typeListId} {...bindField("type")} />
            <TextField
              type="color"
              label={t("shared.field.colour")}
              inputClassName="colour-input"
              {...bindField("colour")}
            />
            <NumberField
              label={t("shared.field.densityGcm3")}
              unit="g/cm³"
              {...bindField("densityGcm3")}
            />
            <NumberField
              label={t("shared.field.diameterMm")}
              unit="mm"
              {...bindField("diameterMm")}
            />
            <datalist id={typeListId}>
              {Object.keys(DENSITY_BY_MATERIAL_TYPE).map((type) => (
                <option key={type} value={type} />
              ))}
            </datalist>
          </FieldGroup>
        </>
      )}
    />
  );
}
