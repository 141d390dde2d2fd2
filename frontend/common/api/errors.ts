import { errorMessage, isErrorCode, Refusal, type ErrorReply } from "@expense/domain/errors";

import { useCommonStrings } from "@expense/common/i18n/common-strings";
import { currentLanguage } from "@expense/common/i18n/language";

/** The server answered, and said no. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly issues: NonNullable<ErrorReply["issues"]>;

  constructor(status: number, reply: ErrorReply) {
    super(reply.message);
    this.status = status;
    this.code = reply.code;
    this.issues = reply.issues ?? [];
  }
}

/** No answer came. The request may or may not have taken effect. */
export class NetworkError extends Error {}

export const hasCode = (error: unknown, code: string) => error instanceof ApiError && error.code === code;

/** Asking again in the same way would get the same answer. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);

/** Words for any failure, in the person's language. */
export function failureMessage(error: unknown): string {
  if (error instanceof NetworkError) return useCommonStrings.now().unreachable;
  if (error instanceof Refusal) return errorMessage(error.code, currentLanguage());
  if (!(error instanceof ApiError)) return useCommonStrings.now().unexpected;
  return isErrorCode(error.code) ? errorMessage(error.code, currentLanguage()) : error.message;
}
