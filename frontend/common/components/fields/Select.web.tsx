import { useCommonStrings } from "@expense/common/i18n/common-strings";

import type { SelectProps } from "./Select";

export function Select<Value>({ label, options, value, disabled, onChange, ...control }: SelectProps<Value>) {
  const t = useCommonStrings();
  const chosen = options.findIndex((option) => option.value === value);
  return (
    <select
      {...control}
      aria-label={label}
      value={chosen}
      disabled={disabled}
      onChange={(event) => {
        const option = options[Number(event.target.value)];
        if (option) onChange(option.value);
      }}
      className="h-12 w-full min-w-0 truncate rounded-xl border-r-[12px] border-transparent bg-surface px-3 text-base text-on-surface outline-offset-0"
    >
      {chosen < 0 && <option value={-1}>{t.choose}</option>}
      {options.map((option, index) => (
        <option key={index} value={index}>
          {option.label}
        </option>
      ))}
    </select>
  );
}
