import { tokyoDay } from "@expense/domain/dates";
import type { Language, Wording } from "@expense/domain/language";
import { and, getTableColumns } from "drizzle-orm";
import { getTableConfig } from "drizzle-orm/pg-core";

import type { Employee } from "../actor";
import { changeAs } from "../audit/change";
import { showBankDetails } from "../bank/service";
import type { Context } from "../context";
import type { Database } from "../database/connection";
import { everyPage, paged } from "../database/paging";
import { receiptImages, type ImageRow } from "../database/schema/receipts";
import { csvFile, type CsvColumns } from "../files/csv";
import { zipFile, type ZipEntry } from "../files/zip";
import type { FileReply } from "../http/route";
import { imageFileName } from "../receipts/file-keys";
import { TABLE_POLICIES } from "./policy";
import type { TablePolicy } from "./policy/declare";

type Row = Record<string, unknown>;

const ROWS_A_READ = 1000;

const GUIDE: Wording = {
  ja: "経費精算に保存されているあなたのデータです。\r\ncsv/ は表計算ソフト用、json/ はプログラム用で、内容は同じです。images/ には領収書の元の画像が「領収書ID-版」の名前で入っています。\r\n口座番号は末尾のみを記載しています。ログイン用の鍵とカード連携のトークンは含みません。\r\n",
  en: "This is your data in Expense Settlement.\r\ncsv/ is for spreadsheets and json/ for programs; they hold the same. images/ has each receipt's stored files, named by receipt id and version.\r\nYour account number is masked. Sign-in keys and card tokens are left out.\r\n",
};

function pagesOf(db: Database, { table, of }: TablePolicy, personId: string): AsyncIterable<Row[]> {
  const composite = getTableConfig(table).primaryKeys.flatMap((key) => key.columns.map(({ name }) => name));
  const keys = Object.entries(getTableColumns(table)).filter(
    ([, { primary, name }]) => primary || composite.includes(name),
  );
  return everyPage(
    (query) =>
      paged<Row>(
        query,
        ({ after, orderBy, limit }) =>
          db
            .select()
            .from(table)
            .where(and(of?.(personId), after))
            .orderBy(...orderBy)
            .limit(limit),
        {
          columns: keys.map(([, column]) => column),
          direction: "asc",
          keysOf: (row) => keys.map(([name]) => row[name]),
        },
      ),
    ROWS_A_READ,
  );
}

async function* jsonFile(fields: string[], pages: AsyncIterable<Row[]>) {
  let separator = "";
  yield Buffer.from("[");
  for await (const rows of pages) {
    for (const row of rows) {
      yield Buffer.from(
        `${separator}\n${JSON.stringify(Object.fromEntries(fields.map((field) => [field, row[field]])))}`,
      );
      separator = ",";
    }
  }
  yield Buffer.from("\n]\n");
}

const cell = (value: unknown) =>
  value === null || typeof value === "string" || typeof value === "number" ? value : JSON.stringify(value);

async function* entriesOf(context: Context, person: Employee, language: Language): AsyncIterable<ZipEntry> {
  yield { path: "README.txt", content: GUIDE[language] };
  const { account } = await showBankDetails(context, person);
  yield { path: "json/bank-details.json", content: JSON.stringify(account, null, 2) };

  for (const policy of TABLE_POLICIES) {
    if (!policy.download || !policy.of) continue;
    const { name, without = [] } = policy.download;
    const pages = () => pagesOf(context.db, policy, person.id);
    const fields = Object.keys(getTableColumns(policy.table)).filter((field) => !without.includes(field));
    const columns: CsvColumns<Row> = Object.fromEntries(fields.map((field) => [field, (row) => cell(row[field])]));
    yield { path: `json/${name}.json`, content: jsonFile(fields, pages()) };
    yield { path: `csv/${name}.csv`, content: csvFile(columns, pages()) };
    if (policy.table === receiptImages) yield* imagesOf(context, pages() as AsyncIterable<ImageRow[]>);
  }
}

async function* imagesOf({ files }: Context, pages: AsyncIterable<ImageRow[]>): AsyncIterable<ZipEntry> {
  for await (const images of pages) {
    for (const image of images) {
      const path = `images/${imageFileName(image)}`;
      const content = await files.open(image.key);
      yield content ? { path, content, compress: false } : { path: `${path}.missing`, content: "" };
    }
  }
}

/** Streamed and never stored, so that there is no further copy to erase. */
export async function downloadOwnData(context: Context, person: Employee, language: Language): Promise<FileReply> {
  await changeAs(context, person, async ({ audit }) =>
    audit({ entity: "user", entityId: person.id, action: "data_downloaded", ownerId: null, changes: null }),
  );
  return {
    content: zipFile(entriesOf(context, person, language)),
    mediaType: "application/zip",
    fileName: `my-data_${tokyoDay(context.now())}.zip`,
  };
}
