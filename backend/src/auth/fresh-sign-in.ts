import { Refusal } from "@expense/domain/errors";
import dayjs from "dayjs";

import type { Actor } from "../actor";
import type { Context } from "../context";

const FRESH_MINUTES = 5;

/** For what somebody holding an unlocked phone must not be able to do. Refreshing a token does not count. */
export function requireFreshSignIn({ now }: Pick<Context, "now">, actor: Actor) {
  if (dayjs(actor.signedInAt).add(FRESH_MINUTES, "minute").isBefore(now())) throw new Refusal("fresh_sign_in_required");
}
