import { QR_ERROR_CORRECTION_LEVEL } from "@layerworth/core/documents/payment-request";
import { COLOURS, RADIUS } from "@layerworth/core/theme/tokens";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

/** Scanners need a light border of four modules, which is about this share of a short link's code. */
const QUIET_ZONE_FRACTION = 0.1;

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function PaymentQrCode({ url, size }: { url: string; size: number }): ReactElement {
  const { t } = useTranslation();
  const padding = Math.round(size * QUIET_ZONE_FRACTION);
  return (
    <View
      accessible
      role="img"
      aria-label={t("documentsUi.payment.qrCode")}
      style={[styles.frame, { padding }]}
    >
      <QRCode value={url} size={size - 2 * padding} ecl={QR_ERROR_CORRECTION_LEVEL} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: COLOURS.light.border,
    backgroundColor: COLOURS.light.card,
  },
});
