import { classes } from "@expense/common/theme/theme";

const LOOKS = {
  filled: "bg-primary text-base text-on-primary hover:opacity-90",
  outlined: "border border-outline-variant text-sm text-primary hover:bg-surface-container",
  plain: "text-sm text-on-surface hover:bg-surface-variant",
};

type Props = {
  label: string;
  /** The keys that do the same. */
  keys: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  disabled?: boolean;
  className?: string;
};

/** A button that shows its shortcut. A click leaves the focus in the field where it was. */
export function KeyButton({ label, keys, onPress, look = "outlined", disabled, className }: Props) {
  return (
    <button
      type="button"
      aria-keyshortcuts={keys}
      tabIndex={look === "plain" ? -1 : undefined}
      disabled={disabled}
      onMouseDown={(event) => event.preventDefault()}
      onClick={() => onPress()}
      className={classes(
        "flex min-h-11 items-center justify-center gap-1.5 whitespace-nowrap rounded-xl px-2.5 font-medium active:opacity-60 disabled:opacity-40",
        LOOKS[look],
        className,
      )}
    >
      {label}
      <kbd
        aria-hidden
        className={classes(
          "rounded-md px-1 py-0.5 text-[11px] font-normal [font-family:inherit]",
          look === "filled" ? "border border-on-primary" : "bg-surface-container-high text-on-surface-variant",
        )}
      >
        {keys}
      </kbd>
    </button>
  );
}
