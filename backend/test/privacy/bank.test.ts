import { expect, test } from "vitest";

import { readBankDetails } from "../../src/bank/service";
import { bankAccounts } from "../../src/database/schema/bank";
import { createClient } from "../client";
import { useBackend } from "../use-backend";
import { BANK_DETAILS } from "./steps";

const backend = useBackend();
const PATH = "/me/bank-details";

test("bank details are read as people type them, stored encrypted, and shown masked", async () => {
  const company = await backend.addCompany();
  const { applicant, colleague } = company;
  await applicant.put(PATH, { ...BANK_DETAILS, accountNumber: "６５４-３２１", holderName: "さとう　ﾊﾅｺ" });

  const { accountNumber: _, ...shown } = BANK_DETAILS;
  expect(await applicant.get(PATH)).toEqual({ account: { ...shown, maskedNumber: "••••321" } });
  expect(await colleague.get(PATH)).toEqual({ account: null });
  expect(JSON.stringify(await backend.context.db.select().from(bankAccounts))).not.toMatch(/654321|サトウ|みなと/);
  const read = await readBankDetails(backend.context, applicant, [applicant.id]);
  expect(read.get(applicant.id)).toEqual({ ...BANK_DETAILS, accountNumber: "0654321" });

  await applicant.delete(PATH);
  expect(await applicant.get(PATH)).toEqual({ account: null });
});

test("each wrong field is named", async () => {
  const { applicant } = await backend.addCompany();
  const wrong = { bankCode: "1", branchCode: "", accountNumber: "12345678", holderName: "佐藤 花子" };
  const { body } = await applicant.send("PUT", PATH, { ...BANK_DETAILS, ...wrong });
  expect(body.issues.map(({ path, code }) => `${path} ${code}`)).toEqual([
    "bankCode bank_code_invalid",
    "branchCode required",
    "accountNumber account_number_invalid",
    "holderName holder_not_kana",
  ]);
});

test("a change needs a sign-in within five minutes, which a refresh is not", async () => {
  const { applicant } = await backend.addCompany();
  backend.setClock(new Date(Date.now() + 6 * 60_000));
  const { accessToken } = await backend.signedOut.post("/auth/refresh", { refreshToken: applicant.refreshToken });
  const stale = createClient(backend.url, async () => ({ authorization: `Bearer ${accessToken}` }));
  expect(await stale.refusal("PUT", PATH, BANK_DETAILS)).toBe("403 fresh_sign_in_required");
  expect(await stale.refusal("DELETE", PATH)).toBe("403 fresh_sign_in_required");
  expect(await stale.get(PATH)).toEqual({ account: null });
});
