import { errorMessage } from "@expense/domain/errors";
import { createContext, useId, type ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { Text } from "@expense/common/components/Text";
import { useLanguage } from "@expense/common/i18n/language";
import { classes } from "@expense/common/theme/theme";

export type FieldProps<Values extends FieldValues, Parsed> = {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  disabled?: boolean;
};

/** What Enter in a one-line field does in a browser. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** Ties a control to the error or hint under it, for a screen reader. */
type Described = { "aria-invalid": boolean; "aria-describedby": string | undefined };

/** What a browser's own control takes, so that a refused form can move the focus to it and say why. */
export type BrowserControl = Partial<Described> & { ref?: (control: unknown) => void };

export function useField<Values extends FieldValues, Parsed>({ control, name, hint }: FieldProps<Values, Parsed>) {
  const { field, fieldState } = useController({ control, name });
  const language = useLanguage();
  const code = fieldState.error?.message;
  const error = code ? errorMessage(code, language) : undefined;
  const id = useId();
  const described: Described = { "aria-invalid": !!error, "aria-describedby": error || hint ? id : undefined };
  return { field, error, described, notes: { id, error, hint } };
}

type NotesProps = {
  id?: string;
  /** For a control with no outline to stand in from. */ flush?: boolean;
  error?: string;
  hint?: string;
  count?: string;
  children: ReactNode;
};

/** A control with its error or hint, and its character count, under it. */
export function WithNotes({ id, flush, error, hint, count, children }: NotesProps) {
  const note = error ?? hint;
  return (
    <View className="gap-1">
      {children}
      {!!(note || count) && (
        <View className={classes("flex-row gap-3", !flush && "px-4")}>
          <Text
            variant="caption"
            id={id}
            role={error ? "alert" : undefined}
            className={classes("flex-1 text-xs", error && "text-error")}
          >
            {note}
          </Text>
          <Text variant="caption" className="text-xs">
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

/** The look of an outlined text field, for a control that is not one. Paper's starts 6 points down and is 50 high. */
export function Outline({ label, invalid, children }: { label: string; invalid: boolean; children: ReactNode }) {
  return (
    <View className={classes("mt-1.5 rounded-xl border bg-surface", invalid ? "border-error" : "border-outline")}>
      {children}
      <Text
        aria-hidden
        variant="caption"
        className={classes("absolute -top-2 left-3 bg-surface px-1 text-xs", invalid && "text-error")}
      >
        {label}
      </Text>
    </View>
  );
}
