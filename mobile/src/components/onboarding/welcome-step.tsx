import { RADIUS, SPACING } from "@layerworth/core/theme/tokens";
import FileText from "lucide-react-native/icons/file-text";
import FileUp from "lucide-react-native/icons/file-up";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row, Stack } from "@/components/ui/stack";
import { LegendDot } from "@/components/ui/swatch";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/theme/theme";

/** A vase, printed from the bottom up: each band of layers is one part of its price. */
const VASE_BANDS = [
  { line: "net", layerWidths: [78, 62, 54, 56] },
  { line: "labor", layerWidths: [68, 88, 106] },
  { line: "machine", layerWidths: [118, 124] },
  { line: "purge", layerWidths: [122] },
  { line: "material", layerWidths: [114, 100, 82] },
] as const;

const BENEFITS = [
  { key: "import", icon: FileUp },
  { key: "quote", icon: FileText },
  { key: "offline", icon: WifiOff },
] as const;

function LayerIllustration(): ReactElement {
  const { t } = useTranslation();
  const { colours, chartColours } = useTheme();
  return (
    <Card style={{ padding: SPACING.lg }}>
      <Stack aria-hidden style={{ gap: 3 }}>
        {VASE_BANDS.map(({ line, layerWidths }) => (
          <Row key={line}>
            <Stack align="center" style={{ width: 128, gap: 3 }}>
              {layerWidths.map((width, index) => (
                <View
                  key={index}
                  style={{
                    width,
                    height: line === "purge" ? 16 : 10,
                    borderRadius: RADIUS.card,
                    backgroundColor: chartColours[line],
                  }}
                />
              ))}
            </Stack>
            <View style={{ flex: 1, height: 1, backgroundColor: colours.border }} />
            <LegendDot colour={chartColours[line]} />
            <Text
              variant="caption"
              isMono
              allowFontScaling={false}
              numberOfLines={1}
              style={{ width: 96, lineHeight: 16 }}
            >
              {t(`shared.breakdown.${line}`)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

export function WelcomeStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="xl">
      <LayerIllustration />
      <Text role="heading" variant="price" style={{ letterSpacing: -0.8 }}>
        {t("onboarding.welcome.title")}
      </Text>
      <Stack gap="lg">
        {BENEFITS.map(({ key, icon }) => (
          <Row key={key} gap="md">
            <IconTile icon={icon} />
            <Stack gap="none" fill>
              <Text variant="bodyStrong">{t(`onboarding.welcome.${key}Title`)}</Text>
              <Text tone="neutral">{t(`onboarding.welcome.${key}Message`)}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Stack>
  );
}
