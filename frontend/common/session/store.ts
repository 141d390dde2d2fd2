import type { Me } from "@expense/domain/api/me";
import { useState } from "react";
import { create } from "zustand";

type SessionState = {
  user: Me | null;
  /** Why the last session ended: the person's own sign-out, or the server's error code. */
  ended: "signed_out" | "session_ended" | "account_erased" | null;
};

export const useSession = create<SessionState>(() => ({ user: null, ended: null }));

export const currentUser = () => useSession.getState().user;

/** The signed-in person, for screens behind the sign-in guard. */
export function useMe(): Me {
  const user = useSession((state) => state.user);
  // A screen can draw once more between a sign-out and its removal.
  const [first] = useState(user);
  const me = user ?? first;
  if (!me) throw new Error("useMe needs a signed-in person");
  return me;
}
