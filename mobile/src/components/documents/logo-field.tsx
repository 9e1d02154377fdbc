import { COLOURS, RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import type { BusinessProfile } from "@layerworth/core/workshop/business-profile";
import type { LogoErrorCode } from "@layerworth/core/workshop/logo";
import ImageIcon from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { Field } from "@/components/form/field";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Row, Stack } from "@/components/ui/stack";
import { useAction } from "@/hooks/use-action";
import { type Logo, useLogo } from "@/hooks/use-logo";
import { useServices } from "@/services/services-context";
import { useTheme } from "@/theme/theme";

import { pickLogo } from "./pick-logo";

/** A logo is shown on white in both themes, as it will be on paper. */
function LogoPreview({ logo }: { logo: Logo }): ReactElement {
  const { t } = useTranslation();
  const { colours } = useTheme();
  if (logo.dataUrl === null) {
    return (
      <View style={[styles.frame, styles.emptyFrame, { borderColor: colours.inputBorder }]}>
        <Icon
          icon={logo.isMissing ? ImageOff : ImageIcon}
          tone={logo.isMissing ? "warning" : "neutral"}
          size={28}
        />
      </View>
    );
  }
  return (
    <View style={[styles.frame, styles.paperFrame]}>
      <Image
        accessible
        role="img"
        aria-label={t("documentsUi.logo.label")}
        source={{ uri: logo.dataUrl }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
}

export function LogoField({ control }: { control: Control<BusinessProfile> }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { field } = useController({ control, name: "logoHash" });
  const logo = useLogo(field.value);
  const [errorCode, setErrorCode] = useState<LogoErrorCode | null>(null);
  const hasLogo = field.value !== null;

  function changeLogo(logoHash: string | null): void {
    setErrorCode(null);
    field.onChange(logoHash);
    // Picking a missing logo again leaves the hash as it is.
    logo.reload();
  }

  const choose = useAction(async () => {
    const pick = await pickLogo(services);
    if (pick === null) return;
    if ("errorCode" in pick) setErrorCode(pick.errorCode);
    else changeLogo(pick.logoHash);
  }, t("documentsUi.logo.failed"));

  return (
    <Field
      label={t("documentsUi.logo.label")}
      hint={t(logo.isMissing ? "documentsUi.logo.missing" : "documentsUi.logo.hint")}
      error={errorCode === null ? undefined : t(`documentsUi.logo.error.${errorCode}`)}
    >
      <Stack gap="sm">
        <LogoPreview logo={logo} />
        <Row wrap>
          <Button
            variant="secondary"
            label={t(hasLogo ? "documentsUi.logo.replace" : "documentsUi.logo.choose")}
            isLoading={choose.isRunning}
            style={styles.button}
            onPress={choose.run}
          />
          {hasLogo && (
            <Button
              variant="secondary"
              label={t("documentsUi.logo.remove")}
              style={styles.button}
              onPress={() => changeLogo(null)}
            />
          )}
        </Row>
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { height: 96, padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.control },
  emptyFrame: { alignItems: "center", justifyContent: "center", borderStyle: "dashed" },
  paperFrame: { borderColor: COLOURS.light.border, backgroundColor: COLOURS.light.card },
  image: { flex: 1 },
  button: { flexGrow: 1 },
});
