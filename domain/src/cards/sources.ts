export const SOURCE_STATES = ["active", "expired", "unlinked"] as const;

export const LINK_METHODS = ["file", "consent"] as const;

/** Why the last sync stopped early. Its lines stay. */
export const SYNC_PROBLEMS = ["unavailable", "rate_limited"] as const;

/** Where the browser goes after consent: the installed app, or one of the two browser builds. */
export const CONSENT_CLIENTS = ["app", "phone", "web"] as const;
export type ConsentClient = (typeof CONSENT_CLIENTS)[number];

export const APP_SCHEME = "expense-settlement";

/** The screen that finishes a consent, in every client. */
export const CONSENT_RETURN_PATH = "/sources/consent";

export const MAX_SOURCES = 100;

/** A card is often charged a few days after the date on the receipt. */
export const RECEIPT_MATCH_DAYS = 7;
