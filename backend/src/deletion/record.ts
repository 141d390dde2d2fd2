import { tokyoDay } from "@expense/domain/dates";
import { dueDay, referenceOf } from "@expense/domain/deletion/requests";
import { outcomeSections, type Section } from "@expense/domain/deletion/wording";
import { Refusal } from "@expense/domain/errors";
import type { Language, Wording } from "@expense/domain/language";

import type { RequestRow } from "../database/schema/deletion";
import type { FileReply } from "../http/route";

const WORDS = {
  title: { ja: "個人データ削除の記録", en: "Record of erasure" },
  reference: { ja: "受付番号", en: "Reference" },
  requested: { ja: "受付日", en: "Requested" },
  due: { ja: "対応期限", en: "Due" },
  accessEnded: { ja: "利用停止日", en: "Access ended" },
  completed: { ja: "完了日", en: "Completed" },
  checked: {
    ja: "完了の前に、削除対象がデータベースとファイル保存先に残っていないことをシステムが確認しました。",
    en: "Before completion the system checked that nothing to be erased was left in the database or the file store.",
  },
} satisfies Record<string, Wording>;

const STYLE = `body{font:11pt/1.7 system-ui,sans-serif;max-width:42em;margin:2em auto;padding:0 1em}
h1{font-size:18pt;border-bottom:2px solid}h2{font-size:13pt;margin:1.5em 0 0}th{text-align:left;padding-right:2em}`;

const sectionHtml = ({ heading, lines }: Section) =>
  heading
    ? `<h2>${heading}</h2><ul>${lines.map((line) => `<li>${line}</li>`).join("")}</ul>`
    : lines.map((line) => `<p>${line}</p>`).join("");

/** Made of our own words, dates and counts. Nothing that anybody typed is in it, so nothing needs escaping. */
export function printableRecord(request: RequestRow, language: Language): FileReply {
  const { id, state, outcome, createdAt, startedAt, closedAt } = request;
  if (state !== "done" || !outcome || !startedAt || !closedAt) throw new Refusal("request_not_done");
  const reference = referenceOf(id);
  const facts: [Wording, string][] = [
    [WORDS.reference, reference],
    [WORDS.requested, tokyoDay(createdAt)],
    [WORDS.due, dueDay(createdAt)],
    [WORDS.accessEnded, tokyoDay(startedAt)],
    [WORDS.completed, tokyoDay(closedAt)],
  ];
  const page = `<!doctype html>
<html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
<title>${WORDS.title[language]} ${reference}</title><style>${STYLE}</style>
<h1>${WORDS.title[language]}</h1>
<table>${facts.map(([label, value]) => `<tr><th>${label[language]}</th><td>${value}</td></tr>`).join("")}</table>
${outcomeSections(outcome, language).map(sectionHtml).join("\n")}
<p>${WORDS.checked[language]}</p></html>`;
  return { content: Buffer.from(page), mediaType: "text/html; charset=utf-8", fileName: `${reference}.html` };
}
