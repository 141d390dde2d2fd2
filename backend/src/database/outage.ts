// SQLSTATEs: a broken connection, no room or memory, a shutdown or start-up, a failing disk, and a stalled transaction.
const SERVER_STATES = /^(08|53|57P|58|25P03)\w*$/;
const NETWORK_CODES = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
// The driver gives these no code.
const DROPPED =
  /^(Connection terminated|Client has encountered a connection error|Query read timeout|timeout exceeded)/;

/** Whether the database failed for a reason that passes, so that the same call is worth making again. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = "code" in error ? String(error.code) : "";
  return SERVER_STATES.test(code) || NETWORK_CODES.test(code) || DROPPED.test(error.message) || isOutage(error.cause);
}
