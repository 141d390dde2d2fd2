import { z } from "zod";

import { ADMIN_ERRORS } from "./errors/admin";
import { BOOKS_ERRORS } from "./errors/books";
import { CARD_ERRORS } from "./errors/cards";
import { CLAIM_ERRORS } from "./errors/claims";
import { FIELD_ERRORS } from "./errors/fields";
import { GENERAL_ERRORS } from "./errors/general";
import { PRIVACY_ERRORS } from "./errors/privacy";
import { PASSKEY_ERRORS } from "./errors/passkeys";
import { RECEIPT_ERRORS } from "./errors/receipts";
import type { Language } from "./language";

/** Every error the product can answer with: its HTTP status and its wording. */
export const ERRORS = {
  ...GENERAL_ERRORS,
  ...FIELD_ERRORS,
  ...PRIVACY_ERRORS,
  ...RECEIPT_ERRORS,
  ...CLAIM_ERRORS,
  ...BOOKS_ERRORS,
  ...ADMIN_ERRORS,
  ...PASSKEY_ERRORS,
  ...CARD_ERRORS,
};
export type ErrorCode = keyof typeof ERRORS;

export const isErrorCode = (text: string): text is ErrorCode => Object.hasOwn(ERRORS, text);

/** Turns a code into words. Any other text is already words. */
export const errorMessage = (codeOrText: string, language: Language): string =>
  isErrorCode(codeOrText) ? ERRORS[codeOrText][language] : codeOrText;

/** `path` names the field, with dots: `amountYen`, or `items.<item id>.categoryId`. */
export type Issue = { path: string; code: ErrorCode };

/** A request that a rule does not allow. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly issues: Issue[] = [],
  ) {
    super(ERRORS[code].en);
    this.name = "Refusal";
  }

  static ofField(path: string, code: ErrorCode) {
    return new Refusal(code, [{ path, code }]);
  }
}

export function found<T>(value: T | null | undefined): T {
  if (value == null) throw new Refusal("not_found");
  return value;
}

export const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  issues: z.array(z.object({ path: z.string(), code: z.string(), message: z.string() })).optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
