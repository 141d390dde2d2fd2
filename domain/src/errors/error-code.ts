import type { Wording } from "../language";

export type ErrorCodes = Record<string, Wording & { status: number }>;
