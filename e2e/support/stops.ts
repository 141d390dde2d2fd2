import { readdirSync } from "node:fs";

import type { Company } from "../../backend/test/backend";
import type { Client } from "./fixtures";
import type { Scene } from "./scene";

export const TOURISTS = ["applicant", "approver", "admin", "operator"] as const;

/** One view of a route. `press` names the controls that lead on from there, in both languages. */
type View = { name?: string; ids?: string[]; press?: RegExp[] };
export type Stop = { name: string; path: string; role: (typeof TOURISTS)[number]; press: RegExp[] };

const routesOf = (client: Client) =>
  readdirSync(new URL(`../../frontend/${client}/app`, import.meta.url), { recursive: true, encoding: "utf8" })
    .map((file) => file.replaceAll("\\", "/"))
    .filter((file) => file.startsWith("(app)/") || file.startsWith("+"))
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file.replace(/\(\w+\)\/|\.tsx$/g, "")}`.replace(/(.)\/index$|index$/, "$1"))
    .sort();

function roleAt(route: string) {
  if (/^\/(desk|intake)/.test(route)) return "operator";
  if (route.startsWith("/admin")) return "admin";
  return route.startsWith("/approvals") ? "approver" : "applicant";
}

/** A route that is not listed is seen once, as it opens. One with an id in it must be listed. */
const viewsOf = (scene: Scene, company: Company): Record<string, View[]> => ({
  "/receipts/[id]": [
    { ids: [scene.receipt.id] },
    { name: "provisional", ids: [scene.provisional.id] },
    { name: "correct", ids: [scene.receipt.id], press: [/Request a correction|修正を依頼/] },
  ],
  "/items/[id]": [{ ids: [scene.item.id] }],
  "/claims/[id]": [
    { ids: [scene.submitted.id] },
    { name: "rejected", ids: [scene.rejected.id] },
    { name: "add", ids: [scene.draft.id], press: [/Add items|明細を追加/] },
  ],
  "/approvals/[id]": [
    { ids: [scene.submitted.id] },
    { name: "reject", ids: [scene.submitted.id], press: [/^(Reject|差し戻す)$/] },
  ],
  "/card-lines/[id]": [{ ids: [scene.line.id] }, { name: "make", ids: [scene.line.id], press: [/Make an|経費にする/] }],
  "/sources/create": [{}, { name: "chosen", press: [/Rakuten Card|楽天カード/] }],
  "/sources/[id]/import": [{ ids: [scene.source.id] }],
  "/admin/categories/[id]": [{ ids: [company.categories[0].id] }],
  "/admin/users/[id]": [{ ids: [company.approver.id] }],
  "/admin/exports/[id]": [{ ids: [scene.job.id] }],
  "/admin/originals": [
    { press: [/^(Mismatch|不一致)$/] },
    { name: "accept", press: [/^(Mismatch|不一致)$/, /Accept the difference|不一致を承認/] },
  ],
  "/admin/reimbursements": [
    {},
    { name: "record", press: [/Select everyone|全員を選択/, /Record payment|支払を記録/] },
    { name: "paid", press: [/Payment history|支払履歴/] },
  ],
  "/admin/deletions/[id]": [
    { ids: [scene.request.id] },
    { name: "withdraw", ids: [scene.request.id], press: [/^(Withdraw|取り下げる)$/] },
    { name: "done", ids: [scene.erased.id] },
  ],
  "/desk": [{}, { name: "return", press: [/Unreadable|判読不能/] }],
  "/desk/[id]": [{ ids: [scene.differing.id] }, { name: "history", ids: [scene.hotel.id], press: [/History|履歴/] }],
  "/intake/[id]": [{ ids: [scene.batchId] }],
  "/intake/[id]/[receiptId]": [{ ids: [scene.batchId, scene.hotel.id] }],
});

/** Every screen behind sign-in, from the client's own folder of routes, so that a new one cannot be missed. */
export function stopsOf(client: Client, scene: Scene, company: Company): Stop[] {
  const views = viewsOf(scene, company);
  return routesOf(client).flatMap((route) =>
    (views[route] ?? [{}]).map(({ name, ids = [], press = [] }) => {
      const left = [...ids];
      const path = route.replace(/\[\w+\]/g, () => {
        if (left.length === 0) throw new Error(`The tour needs an example of ${route}`);
        return left.shift();
      });
      return {
        name: [...(route.match(/[\w-]+/g) ?? ["home"]), name ?? []].flat().join("-"),
        path,
        role: roleAt(route),
        press,
      };
    }),
  );
}
