import type { DayPickerProps } from "./DayPicker";

export function DayPicker({ label, value, max = "2999-12-31", disabled, onChange }: DayPickerProps) {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      max={max}
      disabled={disabled}
      onChange={(event) => onChange(event.target.value)}
      className="h-[54px] w-full min-w-0 rounded-xl bg-transparent px-4 text-base text-on-surface outline-offset-0"
    />
  );
}
