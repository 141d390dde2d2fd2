import type { DayPickerProps } from "./DayPicker";

export function DayPicker({ label, value, max = "2999-12-31", disabled, onChange, ...control }: DayPickerProps) {
  return (
    <input
      {...control}
      type="date"
      aria-label={label}
      value={value}
      max={max}
      disabled={disabled}
      onChange={(event) => onChange(event.target.value)}
      className="h-12 w-full min-w-0 rounded-xl bg-transparent px-4 text-base text-on-surface outline-offset-0 focus-within:outline focus-within:outline-2 focus-within:outline-primary"
    />
  );
}
