import type {
  ColumnQuestion,
  QuestionChoice,
} from "@layerworth/core/catalog-import/cells/column-question";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Choice } from "@/components/form/choice";
import { Card } from "@/components/ui/card";
import { Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/theme/theme";

import { useFieldText } from "./use-field-text";

interface QuestionCardProps {
  question: ColumnQuestion;
  onAnswer: (answer: QuestionChoice["answer"]) => void;
}

type Meaning = "decimal" | "grouping" | "percent" | "grams" | "kilograms";

function getMeaning({ separatorRole, unitFactor }: QuestionChoice["answer"]): Meaning {
  if (separatorRole !== undefined) return separatorRole;
  if (unitFactor === "percent") return "percent";
  return unitFactor === 1 ? "grams" : "kilograms";
}

export function QuestionCard({ question, onAnswer }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { getLabel, formatValue } = useFieldText();
  const { kind, field, exampleText, choices, chosenIndex } = question;
  const title = t("data.import.question.title", { text: exampleText });

  return (
    <Card style={chosenIndex === null && { borderColor: colours.warning }}>
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="neutral">{t(`data.import.question.${kind}`, { field: getLabel(field) })}</Text>
      </Stack>
      <Choice
        label={title}
        isLabelHidden
        options={choices.map(({ answer, exampleValue }, index) => {
          const meaning = getMeaning(answer);
          const value = formatValue(field, exampleValue);
          return { value: String(index), label: t(`data.import.question.${meaning}`, { value }) };
        })}
        value={chosenIndex === null ? null : String(chosenIndex)}
        onChange={(index) => onAnswer(choices[Number(index)]!.answer)}
      />
    </Card>
  );
}
