import { EMPTY_VALUE } from "@layerworth/core/formatting/formatter";
import { RADIUS, type Tone } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { Row } from "@/components/ui/stack";
import { Swatch } from "@/components/ui/swatch";
import { Text } from "@/components/ui/text";
import { useLogo } from "@/hooks/use-logo";

import type { FieldValue } from "./field-description";

function LogoThumbnail({ logoHash }: { logoHash: string }): ReactElement {
  const { t } = useTranslation();
  const { dataUrl } = useLogo(logoHash);
  if (dataUrl === null) return <Text tone="neutral">{t("sync.field.otherLogo")}</Text>;
  return <Image source={{ uri: dataUrl }} resizeMode="contain" style={styles.logo} />;
}

export function FieldValueView({ value, tone }: { value: FieldValue; tone?: Tone }): ReactElement {
  if (typeof value === "string") return <Text tone={tone}>{value || EMPTY_VALUE}</Text>;
  if ("logoHash" in value) return <LogoThumbnail logoHash={value.logoHash} />;
  return (
    <Row>
      {"colour" in value && <Swatch colour={value.colour} />}
      <Text tone={tone} isMono>
        {"colour" in value ? value.colour.toUpperCase() : value.amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // A logo is drawn for the white page of a quote.
  logo: { width: 72, height: 48, borderRadius: RADIUS.control, backgroundColor: "white" },
});
