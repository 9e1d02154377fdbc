import { SPACING } from "@layerworth/core/theme/tokens";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  StyleSheet,
} from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useTheme } from "@/theme/theme";
import { FONTS, TEXT_STYLES } from "@/theme/typography";

import { Field, type FieldLabels, useInputBoxStyle } from "./field";

export interface TextInputProps extends FieldLabels, NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  /** Shown inside the box at the right, such as "g" or a currency sign. */
  unit?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isMono?: boolean;
  /** Marks the box when the error is shown elsewhere. */
  isInvalid?: boolean;
}

export function TextInput({
  ref,
  label,
  isLabelHidden,
  hint,
  error,
  unit,
  leading,
  trailing,
  isMono = false,
  isInvalid = false,
  selectTextOnFocus = false,
  onBlur,
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { t } = useTranslation();
  const { scheme, colours } = useTheme();
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(isFocused, isInvalid || error !== undefined);
  const singleLineProps: NativeTextInputProps = {
    returnKeyType: "next",
    // iOS adds this key above a number pad, and would label it in English.
    inputAccessoryViewButtonLabel: t("common.next"),
    submitBehavior: "submit",
    onSubmitEditing: () => KeyboardController.setFocusTo("next"),
  };

  function handleFocus(): void {
    setIsFocused(true);
    // iOS applies selectTextOnFocus after a tap, but not after the Next key.
    if (selectTextOnFocus && Platform.OS === "ios") {
      inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
    }
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Row style={[boxStyle, inputProps.readOnly && { borderColor: colours.border }]}>
        {leading}
        <NativeTextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint ?? unit}
          keyboardAppearance={scheme}
          placeholderTextColor={colours.mutedText}
          cursorColor={colours.primary}
          // Android selects again when a focused input moves, so the next digit would replace the last.
          selectTextOnFocus={selectTextOnFocus && !isFocused}
          onFocus={handleFocus}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colours.text, fontFamily: isMono ? FONTS.mono : FONTS.regular },
            inputProps.multiline && styles.multiline,
            style,
          ]}
          {...(inputProps.multiline ? {} : singleLineProps)}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text tone="neutral" aria-hidden style={styles.unit}>
            {unit}
          </Text>
        )}
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontSize: TEXT_STYLES.input.fontSize,
    // The box around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 88, maxHeight: 220, textAlignVertical: "top" },
  unit: { flexShrink: 0 },
});
