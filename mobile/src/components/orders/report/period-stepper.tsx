import { addMonths } from "@layerworth/core/orders/months";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { Row, Stack } from "@/components/ui/stack";

export interface MonthSelection {
  /** YYYY-MM. */
  month: string;
  currentMonth: string;
  onSelectMonth: (month: string) => void;
}

interface PeriodStepperProps extends MonthSelection {
  stepMonthCount: number;
  previousLabel: string;
  nextLabel: string;
  isNextDisabled: boolean;
  children: ReactNode;
}

/** Moves the selected month back or forward, but never past the current month. */
export function PeriodStepper(props: PeriodStepperProps): ReactElement {
  const { month, currentMonth, onSelectMonth, stepMonthCount } = props;
  const nextMonth = addMonths(month, stepMonthCount);
  return (
    <Row gap="none">
      <Stack gap="none" fill>
        {props.children}
      </Stack>
      <IconButton
        icon={ChevronLeft}
        label={props.previousLabel}
        onPress={() => onSelectMonth(addMonths(month, -stepMonthCount))}
      />
      <IconButton
        icon={ChevronRight}
        label={props.nextLabel}
        isDisabled={props.isNextDisabled}
        onPress={() => onSelectMonth(nextMonth < currentMonth ? nextMonth : currentMonth)}
      />
    </Row>
  );
}
