import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { readdirSync } from "node:fs";

import { backend, fill, press, renderApp, steps } from "./support/app";

const ROUTES = readdirSync("app/(app)/admin", { recursive: true })
  .filter((file) => file.endsWith(".tsx"))
  .map((file) => file.replace(/\/?index.tsx|.tsx/, ""));

test("an admin opens each of their screens, adds a category and records a payment", async () => {
  const company = await backend.addCompany();
  const { admin, applicant, approver, colleague, categories } = company;
  const claim = await steps.approvedClaim(company);
  const job = await steps.runExport(company);
  const request = await steps.ask(colleague);
  await steps.hold(company);

  /** Something that each screen shows once the server has answered. */
  const shows = {
    "": /Books/,
    categories: /Account code 722/,
    "categories/create": /As in your accounting software/,
    "categories/[id]": /Turn off to retire it/,
    company: /Keeping evidence/,
    route: /鈴木 一郎/,
    users: /高橋 恵/,
    "users/create": /The company's default/,
    "users/[id]": /What they approve/,
    originals: /Overdue/,
    exports: /¥3,300/,
    "exports/create": /0 claims, 0 items/,
    "exports/[id]": /1 claim, 1 item/,
    reimbursements: /No bank details/,
    evidence: /喫茶こもれび/,
    verify: /Checks the audit chain/,
    deletions: new RegExp(request.reference),
    "deletions/create": /高橋 恵/,
    "deletions/[id]": /Will be erased/,
    holds: /All records/,
    "holds/create": /高橋 恵/,
    disposals: /No paper/,
  };
  const ids = { categories: categories[0].id, users: approver.id, exports: job.id, deletions: request.id };
  expect(Object.keys(shows).sort()).toEqual(ROUTES.sort());

  await renderApp(admin, "/admin");
  await screen.findByText(/Books/);
  for (const [route, text] of Object.entries(shows).slice(1)) {
    act(() => router.push(`/admin/${route.replace("[id]", ids[route.split("/")[0]])}`));
    await screen.findAllByText(text);
    act(() => router.back());
  }

  await press("Categories");
  await press("Add category");
  await fill("Name", "手土産");
  await fill("Account code", "７０１");
  await press("Save");
  await screen.findByText("Account code 701");
  await press("Back");

  await press("Reimbursement");
  await press(/佐藤 花子/, "checkbox");
  await press("Record payment");
  await press("Record");
  await screen.findByText("Nobody is owed anything");
  expect(await applicant.get(`/claims/${claim.id}`)).toMatchObject({ paidOn: expect.any(String) });
});
