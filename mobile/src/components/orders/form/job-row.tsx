import type { Job } from "@layerworth/core/orders/job";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTheme } from "@/theme/theme";

import { JobSwatches } from "../job-swatches";
import { useJobLabels } from "../use-job-labels";

interface JobRowProps {
  job: Job;
  name: string;
  isDisabled: boolean;
  onEdit: () => void;
  /** Absent for an order's only job. */
  onRemove?: () => void;
}

export function JobRow({ job, name, isDisabled, onEdit, onRemove }: JobRowProps): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { describeJob } = useJobLabels();

  return (
    <Row gap="none" style={[styles.row, { backgroundColor: colours.background }]}>
      <Touchable disabled={isDisabled} onPress={onEdit} style={styles.content}>
        <Row>
          <Stack gap="none" fill>
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" tone="neutral" isMono>
              {describeJob(job)}
            </Text>
            <Row style={styles.printer}>
              <JobSwatches jobs={[job]} />
              <Text variant="caption" tone="neutral" numberOfLines={1}>
                {job.printer?.name ?? t("orders.job.noPrinter")}
              </Text>
            </Row>
          </Stack>
          {!isDisabled && <Icon icon={ChevronRight} tone="neutral" size={18} />}
        </Row>
      </Touchable>
      {onRemove && (
        <IconButton
          icon={Trash}
          tone="neutral"
          label={t("orders.job.remove", { name })}
          onPress={onRemove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.control, overflow: "hidden" },
  content: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.md },
  printer: { marginTop: SPACING.xs },
});
