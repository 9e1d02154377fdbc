import { calculateRunCount } from "@layerworth/core/calculator/import-defaults";
import { jobSchema, MAX_QUANTITY } from "@layerworth/core/orders/job";
import { createIntegerSchema } from "@layerworth/core/records/field-schemas";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FieldRow } from "@/components/form/field";
import { useFormatter } from "@/i18n/locale-provider";

import { CheckedNumberInput } from "./checked-number-input";

const countSchema = jobSchema.shape.quantity;
/** An empty field is 0. */
const piecesPerPlateSchema = createIntegerSchema(MAX_QUANTITY);

function isCount(value: number): boolean {
  return countSchema.safeParse(value).success;
}

interface QuantityInputProps {
  quantity: number;
  onQuantityChange: (quantity: number) => void;
}

export function QuantityInput({ quantity, onQuantityChange }: QuantityInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CheckedNumberInput
      label={t("calculator.quantity")}
      isInteger
      schema={countSchema}
      value={quantity}
      onChange={onQuantityChange}
    />
  );
}

interface RunFieldsProps extends QuantityInputProps {
  runCount: number;
  onRunCountChange: (runCount: number) => void;
}

/** For a file of one plate. The runs are typed, or follow from the pieces that fit on the plate. */
export function RunFields(props: RunFieldsProps): ReactElement {
  const { quantity, runCount } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [piecesPerPlate, setPiecesPerPlate] = useState(0);

  function changeCounts(nextQuantity: number, nextPiecesPerPlate: number): void {
    props.onQuantityChange(nextQuantity);
    setPiecesPerPlate(nextPiecesPerPlate);
    if (isCount(nextQuantity) && isCount(nextPiecesPerPlate)) {
      props.onRunCountChange(calculateRunCount(nextQuantity, nextPiecesPerPlate));
    }
  }

  function describeRuns(): string {
    const madeCount = runCount * piecesPerPlate;
    if (![quantity, piecesPerPlate, runCount].every(isCount) || madeCount === quantity) {
      return t("fileImport.runsHint");
    }
    const made = formatter.formatNumber(madeCount);
    return madeCount > quantity
      ? t("fileImport.sparePieces", { made, spare: formatter.formatNumber(madeCount - quantity) })
      : t("fileImport.missingPieces", { made, quantity: formatter.formatNumber(quantity) });
  }

  return (
    <>
      <FieldRow>
        <QuantityInput
          quantity={quantity}
          onQuantityChange={(value) => changeCounts(value, piecesPerPlate)}
        />
        <CheckedNumberInput
          label={t("fileImport.piecesPerPlate")}
          placeholder={t("fileImport.optional")}
          isInteger
          schema={piecesPerPlateSchema}
          value={piecesPerPlate}
          onChange={(value) => changeCounts(quantity, value)}
        />
      </FieldRow>
      <CheckedNumberInput
        label={t("fileImport.runs")}
        hint={describeRuns()}
        isInteger
        schema={jobSchema.shape.plates}
        value={runCount}
        onChange={props.onRunCountChange}
      />
    </>
  );
}
