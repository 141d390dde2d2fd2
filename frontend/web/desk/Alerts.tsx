import { Notice } from "@expense/common/components/Notice";
import type { DeskReceipt } from "@expense/domain/api/operator";
import { formatYen } from "@expense/domain/money";

import { useDeskStrings } from "./strings";
import type { Entry } from "./use-entry";

const COMPARED = ["date", "amountYen", "payee"] as const;

const shown = (value: string | number | null | undefined) => (typeof value === "number" ? formatYen(value) : value);

function Correction({ receipt }: { receipt: DeskReceipt }) {
  const t = useDeskStrings();
  const asked = COMPARED.filter((field) => receipt.requested?.[field] != null);
  return (
    <section
      aria-label={t.correction}
      className="flex flex-col gap-2 rounded-2xl bg-info-container p-4 text-sm text-on-info-container"
    >
      <h2 className="font-medium">{t.correction}</h2>
      <p className="whitespace-pre-wrap break-words">{receipt.correctionReason}</p>
      {asked.length > 0 && (
        <table className="w-full text-left tabular-nums">
          <thead className="text-xs">
            <tr>
              {[t.field, t.verdicts.confirmed, t.verdicts.requested].map((header) => (
                <th key={header} scope="col" className="font-normal">
                  {header}
                </th>
              ))}
            </tr>
          </thead>
          <tbody>
            {asked.map((field) => (
              <tr key={field} className="border-t border-on-info-container/20">
                <th scope="row" className="py-1 font-normal">
                  {t.fields[field]}
                </th>
                <td>{shown(receipt[field])}</td>
                <td className="font-medium">{shown(receipt.requested?.[field])}</td>
              </tr>
            ))}
          </tbody>
        </table>
      )}
    </section>
  );
}

/** What to know before entering a receipt. */
export function Alerts({ receipt, task }: { receipt: DeskReceipt; task: Entry["task"] }) {
  const t = useDeskStrings();
  if (task === "lost") return <Notice tone="error" message={t.lost} />;
  if (task === "returned" || task === "settled") return <Notice message={t[task]} />;
  const warnings = [
    ...(receipt.proposal?.warnings.map((warning) => t.warnings[warning]) ?? []),
    ...(receipt.duplicate ? [t.duplicates[receipt.duplicate.reason]] : []),
  ];
  return (
    <>
      {task === "correction" && <Correction receipt={receipt} />}
      {task === "mismatch" && <Notice tone="error" title={t.mismatch} message={receipt.mismatchNote ?? ""} />}
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join("\n")} />}
    </>
  );
}
