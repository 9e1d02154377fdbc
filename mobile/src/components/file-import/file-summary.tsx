import { createDataUrl } from "@layerworth/core/formatting/data-url";
import type { Thumbnail } from "@layerworth/core/file-import/import-result";
import { RADIUS } from "@layerworth/core/theme/tokens";
import Box from "lucide-react-native/icons/box";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { FittedAmount } from "@/components/ui/fitted-amount";
import { Icon } from "@/components/ui/icon";
import { Row, Stack } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/theme/theme";

export function ThumbnailImage(props: { thumbnail: Thumbnail | null; size: number }): ReactElement {
  const { thumbnail, size } = props;
  const { t } = useTranslation();
  const { colours } = useTheme();
  const uri = useMemo(() => thumbnail && createDataUrl(thumbnail), [thumbnail]);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  return (
    <View style={[styles.frame, { width: size, height: size, backgroundColor: colours.raised }]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          alt={t("fileImport.thumbnail")}
          resizeMode="contain"
          onError={() => setFailedUri(uri)}
          style={{ width: size, height: size }}
        />
      ) : (
        <Icon icon={Box} tone="neutral" size={size * 0.4} />
      )}
    </View>
  );
}

interface FileSummaryProps {
  thumbnail: Thumbnail | null;
  figures: { label: string; value: string }[];
  /** Such as the slicer and the printer model. */
  origin: string;
}

export function FileSummary({ thumbnail, figures, origin }: FileSummaryProps): ReactElement {
  return (
    <Card>
      <Row gap="lg">
        <ThumbnailImage thumbnail={thumbnail} size={120} />
        <Stack gap="md" fill>
          {figures.map(({ label, value }) => (
            <Stack key={label} gap="none" accessible role="group" aria-label={`${label}: ${value}`}>
              <Text variant="label" tone="neutral">
                {label}
              </Text>
              <FittedAmount maxFontSize={24}>{value}</FittedAmount>
            </Stack>
          ))}
        </Stack>
      </Row>
      {origin !== "" && (
        <Text variant="caption" tone="neutral" isMono numberOfLines={3}>
          {origin}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
});
