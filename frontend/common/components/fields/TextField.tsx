import { lengthOf } from "@expense/domain/inputs";
import { useContext } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";

import { SubmitContext, useField, WithNotes, type FieldProps } from "./field";

type InputProps = Pick<
  TextInputProps,
  | "autoCapitalize"
  | "autoComplete"
  | "autoCorrect"
  | "autoFocus"
  | "inputMode"
  | "left"
  | "multiline"
  | "onFocus"
  | "placeholder"
  | "right"
>;

type Props<Values extends FieldValues, Parsed> = FieldProps<Values, Parsed> &
  InputProps & {
    /** Shows a character count. Longer text is refused by the schema, never cut. */
    limit?: number;
    /** On Enter. The Enter that ends a kana conversion does not reach it. */
    onSubmit?: () => void;
  };

export function TextField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  const { control, name, label, hint, disabled, limit, onSubmit, ...input } = props;
  const { field, error, described, notes } = useField(props);
  const submitForm = useContext(SubmitContext);
  const inBrowser = Platform.OS === "web";
  const submit = onSubmit ?? (inBrowser ? submitForm : undefined);
  const text = String(field.value ?? "");
  return (
    <WithNotes {...notes} count={limit ? `${lengthOf(text)}/${limit}` : undefined}>
      <TextInput
        ref={field.ref}
        mode="outlined"
        label={label}
        aria-label={label}
        {...described}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={submit && (() => submit())}
        blurOnSubmit={inBrowser ? false : undefined}
        error={!!error}
        editable={!disabled}
        numberOfLines={input.multiline ? 3 : undefined}
        outlineStyle={{ borderRadius: 12 }}
        {...input}
      />
    </WithNotes>
  );
}

/** Holds what was typed. `yenInput` reads it. */
export function YenField<Values extends FieldValues, Parsed>(props: Props<Values, Parsed>) {
  return <TextField inputMode="numeric" left={<TextInput.Affix text="¥" />} {...props} />;
}
