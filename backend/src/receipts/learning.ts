import type { Proposal } from "@expense/domain/reading";

import type { Change } from "../audit/change";
import { lastPayeeWith } from "./repository";

/** Puts in the name that an operator confirmed for the same shop, in the same company. */
export async function withLearnedPayee(change: Change, proposal: Proposal): Promise<Proposal> {
  const { payeePhone, payeeRegNo } = proposal;
  const unsure = proposal.sure.filter((field) => field !== "payee");

  // A phone number may be one branch's or a whole chain's helpline; the registration number must not contradict it.
  const byPhone = payeePhone ? await lastPayeeWith(change.tx, change, "payeePhone", payeePhone) : null;
  if (byPhone && (!payeeRegNo || !byPhone.payeeRegNo || byPhone.payeeRegNo === payeeRegNo)) {
    const corroborated = payeeRegNo !== null && byPhone.payeeRegNo === payeeRegNo;
    const sure = corroborated || (byPhone.payee === proposal.payee && proposal.sure.includes("payee"));
    return { ...proposal, payee: byPhone.payee, sure: sure ? [...unsure, "payee"] : unsure };
  }

  // One company can run many shops, so its number alone does not overrule a name that was read clearly.
  if (!payeeRegNo || proposal.sure.includes("payee")) return proposal;
  const byRegNo = await lastPayeeWith(change.tx, change, "payeeRegNo", payeeRegNo);
  return byRegNo ? { ...proposal, payee: byRegNo.payee } : proposal;
}
