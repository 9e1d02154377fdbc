import {
  dismissReplacedEdit,
  type ReplacedEdit,
  restoreReplacedEdit,
} from "@layerworth/core/sync/conflicts/replaced-edits";
import { checkRestore } from "@layerworth/core/sync/conflicts/restore-check";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { toast } from "sonner-native";

import { Screen } from "@/components/layout/screen";
import { getRecordName } from "@/components/records/get-record-name";
import { VersionComparison } from "@/components/sync/replaced-edits/version-comparison";
import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm-dialog";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/use-action";
import { usePlanGuard } from "@/hooks/use-plan";
import type { ScreenProps } from "@/navigation/routes";
import { playHaptic } from "@/services/haptics";
import { useServices } from "@/services/services-context";
import { useStores } from "@/store/stores-context";
import { useReplacedEdits } from "@/store/sync-status";

/** Follows the store, and keeps the last value so that the screen is not empty as it closes. */
function useReplacedEdit(editKey: string): ReplacedEdit | undefined {
  const storedEdit = useReplacedEdits().find(({ key }) => key === editKey);
  const [latestEdit, setLatestEdit] = useState(storedEdit);
  if (storedEdit && storedEdit !== latestEdit) setLatestEdit(storedEdit);
  return storedEdit ?? latestEdit;
}

export function ReplacedEditScreen(props: ScreenProps<"ReplacedEdit">): ReactElement | null {
  const { t } = useTranslation();
  const { getCurrentTime } = useServices();
  const { recordStore } = useStores();
  const confirm = useConfirm();
  const guardPlan = usePlanGuard();
  const edit = useReplacedEdit(props.route.params.editKey);

  function confirmDeletion({ currentVersion }: ReplacedEdit): Promise<boolean> {
    return confirm({
      title: t("sync.replaced.deleteTitle", { name: getRecordName(currentVersion, t) }),
      message: t("sync.replaced.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
  }

  const decision = useAction(async (shownEdit: ReplacedEdit, isRestored: boolean) => {
    if (isRestored) {
      if (!(await guardPlan((plan) => checkRestore(plan, shownEdit)))) return;
      if (shownEdit.replacedVersion.deleted && !(await confirmDeletion(shownEdit))) return;
      await restoreReplacedEdit(recordStore, shownEdit, getCurrentTime());
      playHaptic("success");
    } else {
      await dismissReplacedEdit(recordStore, shownEdit);
    }
    toast.success(isRestored ? t("sync.replaced.restored") : t("sync.replaced.dismissed"));
    props.navigation.goBack();
  });

  if (!edit) return null;
  return (
    <Screen
      title={getRecordName(edit.currentVersion, t)}
      subtitle={t("sync.replaced.detailTitle")}
      footer={
        <Row wrap>
          <Button
            label={t("sync.replaced.restore")}
            style={styles.button}
            onPress={() => decision.run(edit, true)}
          />
          <Button
            variant="secondary"
            label={t("sync.replaced.dismiss")}
            style={styles.button}
            onPress={() => decision.run(edit, false)}
          />
        </Row>
      }
    >
      <VersionComparison edit={edit} />
      <Text variant="caption" tone="neutral">
        {t("sync.replaced.restoreHint")}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: "48%" } });
