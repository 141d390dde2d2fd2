import { CLIENT } from "@expense/common/client";

import type * as Native from "./consent-browser";

export const CONSENT_CLIENT: typeof Native.CONSENT_CLIENT = CLIENT;

/** In the same tab, because browsers block a pop-up that opens after a request. */
export const openConsentPage: typeof Native.openConsentPage = async (url) => window.location.assign(url);
