import { Pill } from "@expense/common/components/Pill";
import { useLanguage } from "@expense/common/i18n/language";
import { classes } from "@expense/common/theme/theme";
import type { DeskReceipt } from "@expense/domain/api/operator";
import { parseDay, weekdayOf } from "@expense/domain/dates";
import { errorMessage } from "@expense/domain/errors";
import { formatYen, parseYen } from "@expense/domain/money";
import type { ReadingField } from "@expense/domain/reading";
import { hasValidCheckDigit, parseRegNo } from "@expense/domain/registration-number";
import { TAX_RATES } from "@expense/domain/tax";
import Check from "lucide-react-native/icons/check";
import Eye from "lucide-react-native/icons/eye";
import type { KeyboardEvent, ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { knownLines, MIXED, ownersValue, verdictOf, workOutLines } from "./entry-form";
import { useDeskStrings } from "./strings";
import type { Entry } from "./use-entry";

const LOOKS = {
  sure: { tone: "success", icon: Check },
  unsure: { tone: "warning", icon: Eye },
  unread: { tone: "neutral" },
  requested: { tone: "warning", icon: Eye },
  confirmed: { tone: "neutral" },
  entered: { tone: "primary" },
} as const;

const INPUT =
  "h-11 w-full min-w-0 rounded-xl border border-outline bg-surface px-3 text-base tabular-nums text-on-surface outline-offset-0 aria-[invalid=true]:border-error";

type Props = { entry: Entry; receipt: DeskReceipt };
type RowProps = Props & { field: ReadingField; aside?: string; warning?: string | false; children: ReactNode };

function Row({ entry, receipt, field, aside, warning, children }: RowProps) {
  const t = useDeskStrings();
  const language = useLanguage();
  const { errors, dirtyFields } = entry.form.formState;
  const part = field === "taxRates" ? errors.parts?.find?.(Boolean) : undefined;
  const error = (errors[field] ?? part?.gross ?? part?.tax)?.message;
  const verdict = dirtyFields[field] ? "entered" : verdictOf(receipt, field);
  const typed = verdict === "unsure" ? ownersValue(receipt, field) : null;
  const note = warning || (typed !== null && t.ownerTyped(typeof typed === "number" ? formatYen(typed) : typed));
  return (
    <div onFocus={() => entry.setFocused(field)} className="flex flex-col gap-1">
      <div className="flex items-center gap-2">
        <label id={`${field}-label`} htmlFor={field} className="text-sm font-medium">
          {t.fields[field]}
        </label>
        <span className="flex-1 truncate text-xs text-on-surface-variant">{aside}</span>
        <span id={`${field}-verdict`}>
          <Pill label={t.verdicts[verdict]} {...LOOKS[verdict]} />
        </span>
      </div>
      {children}
      <p
        id={`${field}-note`}
        aria-live="polite"
        className={classes("text-xs empty:hidden", error ? "text-error" : "text-warning")}
      >
        {error ? errorMessage(error, language) : note}
      </p>
    </div>
  );
}

function TextRow({ placeholder, ...row }: Omit<RowProps, "children"> & { placeholder?: string }) {
  const { entry, field } = row;
  return (
    <Row {...row}>
      <input
        id={field}
        {...entry.form.register(field)}
        placeholder={placeholder}
        readOnly={!entry.canEnter}
        inputMode={field === "payee" ? "text" : "numeric"}
        spellCheck={false}
        aria-invalid={field in entry.form.formState.errors}
        aria-describedby={`${field}-verdict ${field}-note`}
        className={INPUT}
      />
    </Row>
  );
}

function TaxRow({ entry, receipt }: Props) {
  const t = useDeskStrings();
  const { form, canEnter } = entry;
  const [taxRates, parts, amountYen] = useWatch({ control: form.control, name: ["taxRates", "parts", "amountYen"] });
  const lines = workOutLines({ taxRates, parts }, parseYen(String(amountYen)) ?? 0, knownLines(receipt));
  const choices = [
    ...TAX_RATES.map((rate) => ({ value: String(rate), label: `${rate}%` })),
    { value: MIXED, label: t.mixed },
  ];

  /** A choice's first character picks it: 1, 8, 0 or M. */
  function onKeyDown({ key, altKey, currentTarget }: KeyboardEvent) {
    const choice = choices.find(({ value }) => value[0] === key.toLowerCase());
    const radio = !altKey && choice && currentTarget.querySelector<HTMLElement>(`[value="${choice.value}"]`);
    if (!radio) return;
    radio.focus();
    radio.click();
  }
  const yenBox = (index: number, part: "gross" | "tax") => (
    <input
      {...form.register(`parts.${index}.${part}`, { deps: "parts" })}
      aria-label={`${t[part]}, ${TAX_RATES[index]}%`}
      placeholder={lines[index]?.[`${part}Yen`].toLocaleString("en-US")}
      readOnly={!canEnter}
      inputMode="numeric"
      className={classes(INPUT, "h-9 text-right")}
    />
  );

  return (
    <Row entry={entry} receipt={receipt} field="taxRates">
      <div
        role="radiogroup"
        aria-labelledby="taxRates-label"
        aria-describedby="taxRates-verdict taxRates-note"
        onKeyDown={onKeyDown}
        className="flex gap-1.5"
      >
        {choices.map(({ value, label }) => (
          <label key={value} className="relative flex-1">
            <input
              type="radio"
              value={value}
              {...form.register("taxRates", { deps: "parts" })}
              disabled={!canEnter}
              className="peer absolute inset-0 h-full w-full cursor-pointer appearance-none rounded-xl"
            />
            <span className="flex h-11 items-center justify-center rounded-xl border border-outline text-sm font-medium peer-checked:border-primary peer-checked:bg-primary peer-checked:text-on-primary">
              {label}
            </span>
          </label>
        ))}
      </div>
      {taxRates === MIXED ? (
        <div className="grid grid-cols-[2.5rem_1fr_1fr] items-center gap-1.5 text-xs text-on-surface-variant">
          <span>{t.rate}</span>
          <span className="pr-3 text-right">{t.gross}</span>
          <span className="pr-3 text-right">{t.tax}</span>
          {TAX_RATES.map((rate, index) => (
            <div key={rate} className="contents">
              <span className="text-sm font-medium text-on-surface">{rate}%</span>
              {yenBox(index, "gross")}
              {rate > 0 && yenBox(index, "tax")}
            </div>
          ))}
        </div>
      ) : (
        Number(taxRates) > 0 && (
          <div key={taxRates} className="grid grid-cols-[1fr_8rem] items-center gap-3 pt-0.5">
            <span className="text-right text-xs text-on-surface-variant">{t.includedTax}</span>
            {yenBox(TAX_RATES.indexOf(Number(taxRates)), "tax")}
          </div>
        )
      )}
    </Row>
  );
}

export function EntryFields(props: Props) {
  const t = useDeskStrings();
  const [date, typedRegNo] = useWatch({ control: props.entry.form.control, name: ["date", "payeeRegNo"] });
  const day = parseDay(date);
  const regNo = parseRegNo(typedRegNo ?? "");
  return (
    <>
      <div className="grid grid-cols-2 gap-3">
        <TextRow
          {...props}
          field="date"
          placeholder="YYYY-MM-DD"
          aside={day ? t.weekdays[weekdayOf(day)] : undefined}
        />
        <TextRow {...props} field="amountYen" placeholder="¥" />
      </div>
      <TextRow {...props} field="payee" />
      <TaxRow {...props} />
      <TextRow
        {...props}
        field="payeeRegNo"
        placeholder="T"
        warning={regNo !== null && !hasValidCheckDigit(regNo) && t.checkDigit}
      />
    </>
  );
}
