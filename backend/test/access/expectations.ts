import { BOOKS } from "./books";
import { CARDS } from "./cards";
import { ADMIN_CONSOLE } from "./admin-console";
import { CORE } from "./core";
import type { Expectations } from "./expectation";
import { PASSKEYS } from "./passkeys";
import { PRIVACY } from "./privacy";

export const EXPECTATIONS: Expectations = {
  // One feature a line.
  ...PRIVACY,
  ...CORE,
  ...BOOKS,
  ...CARDS,
  ...ADMIN_CONSOLE,
  ...PASSKEYS,
};

export function sendAs(caller, route, { params = {}, query, body } = {}) {
  const [method, pattern] = route.split(" ");
  return caller.send(
    method,
    `${pattern.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(String(params[name]).toWellFormed()))}?${new URLSearchParams(query)}`,
    body,
  );
}
