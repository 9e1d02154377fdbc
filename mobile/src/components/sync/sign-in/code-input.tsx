import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "@layerworth/core/sync/credentials";
import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Field, type FieldLabels, useInputBoxStyle } from "@/components/form/field";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/theme/theme";
import { BAR_FONT_SCALE_LIMIT } from "@/theme/typography";

function DigitBox(props: { digit: string; isActive: boolean; hasError: boolean }): ReactElement {
  return (
    <View style={[useInputBoxStyle(props.isActive, props.hasError), styles.box]}>
      <Text variant="heading" isMono maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {props.digit}
      </Text>
    </View>
  );
}

interface CodeInputProps extends FieldLabels {
  code: string;
  onChangeCode: (code: string) => void;
}

/** One input lies over the boxes, so that paste, autofill and screen readers see a single field. */
export function CodeInput({ code, onChangeCode, ...labels }: CodeInputProps): ReactElement {
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(code.length, SIGN_IN_CODE_LENGTH - 1);

  return (
    <Field {...labels}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={code.charAt(index)}
              isActive={isFocused && index === activeIndex}
              hasError={labels.error !== undefined}
            />
          ))}
        </Row>
        <TextInput
          aria-label={labels.label}
          accessibilityHint={labels.error ?? labels.hint}
          value={code}
          onChangeText={(text) => onChangeCode(extractSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={scheme}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: 56,
    paddingHorizontal: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  // iOS passes no touch to a view whose opacity is 0.01 or less, which would disable Paste.
  input: { opacity: 0.02, color: "transparent", outlineWidth: 0, outlineStyle: "solid" },
});
