import { z } from "zod";

import type { ErrorCode } from "../errors";
import { missingOr, nameInput, typedInput } from "../inputs";
import { EMPLOYEES } from "../roles";
import { endpoint } from "./endpoint";

/** 普通, 当座 and 貯蓄. */
export const ACCOUNT_TYPES = ["ordinary", "current", "savings"] as const;

const HIRAGANA_TO_KATAKANA = 0x60;

const digitsInput = (pattern: RegExp, code: ErrorCode) =>
  typedInput
    .normalize("NFKC")
    .overwrite((typed) => typed.replace(/[\s-]/g, ""))
    .min(1, { error: "required", abort: true })
    .regex(pattern, code);

/** Banks match the holder's name in katakana, capitals, digits and a few signs. */
const holderInput = nameInput
  .normalize("NFKC")
  .toUpperCase()
  .overwrite((typed) =>
    typed
      .replace(/\s+/g, " ")
      .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA)),
  )
  .regex(/^[ァ-ヴー・A-Z0-9 ().,/-]*$/, "holder_not_kana");

export const bankDetailsInput = z.strictObject({
  bankName: nameInput,
  bankCode: digitsInput(/^\d{4}$/, "bank_code_invalid"),
  branchName: nameInput,
  branchCode: digitsInput(/^\d{3}$/, "branch_code_invalid"),
  accountType: z.enum(ACCOUNT_TYPES, missingOr("choice_invalid")),
  accountNumber: digitsInput(/^\d{1,7}$/, "account_number_invalid").overwrite((digits) => digits.padStart(7, "0")),
  holderName: holderInput,
});
export type BankDetails = z.output<typeof bankDetailsInput>;

const bankReply = z.object({
  /** Null until the person has entered one. Only the last three digits of the number are shown. */
  account: z
    .object({
      bankName: z.string(),
      bankCode: z.string(),
      branchName: z.string(),
      branchCode: z.string(),
      accountType: z.enum(ACCOUNT_TYPES),
      maskedNumber: z.string(),
      holderName: z.string(),
    })
    .nullable(),
});
export type BankReply = z.infer<typeof bankReply>;

const own = { path: "/me/bank-details", access: EMPLOYEES } as const;

export const bankApi = {
  get: endpoint({ ...own, method: "GET", summary: "The caller's account for reimbursement, masked", reply: bankReply }),
  set: endpoint({
    ...own,
    method: "PUT",
    summary: "Set the account. Needs a sign-in within the last 5 minutes.",
    body: bankDetailsInput,
    reply: bankReply,
  }),
  remove: endpoint({ ...own, method: "DELETE", summary: "Remove the account. Needs a fresh sign-in too." }),
};
