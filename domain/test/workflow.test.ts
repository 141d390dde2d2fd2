import fc from "fast-check";
import { expect, test } from "vitest";

import { approvalRoute } from "../src/approval-route";
import { claimAfter, suggestClaim } from "../src/claims";
import { isConfirmed, receiptStatusAfter } from "../src/receipts";
import { anyDay } from "./arbitraries";

test("a claim is approved only by every step since its last submission, and an exported one never moves", () => {
  const moves = fc.array(
    fc.constantFrom("submit", "withdraw", "approve", "approve", "reject", "returnOverclaimed", "export"),
    { size: "medium" },
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2 }), moves, (steps, sequence) => {
      let position = { status: "draft", step: 0 };
      let approvals = 0;
      for (const move of sequence) {
        const next = claimAfter(position, move, steps);
        if (position.status === "exported") expect(next).toBeNull();
        if (!next) continue;
        approvals = move === "submit" ? 0 : approvals + Number(move === "approve");
        if (next.status === "approved" || next.status === "exported") expect(approvals).toBe(steps);
        if (next.status === "submitted") expect(next.step).toBe(approvals + 1);
        position = next;
      }
    }),
  );
});

test("a receipt is confirmed only by an operator after its upload, and stays confirmed", () => {
  const moves = fc.array(
    fc.constantFrom("upload", "retake", "returnUnreadable", "confirm", "requestCorrection", "declineCorrection"),
  );
  fc.assert(
    fc.property(moves, (sequence) => {
      const status = sequence.reduce((before, move) => receiptStatusAfter(before, move) ?? before, "uploading");
      return (
        isConfirmed(status) ===
        (sequence.includes("upload") && sequence.lastIndexOf("confirm") > sequence.indexOf("upload"))
      );
    }),
  );
});

test("a route never holds the owner, one person twice, or someone who cannot decide", () => {
  const person = fc.constantFrom("a", "b", "c", "d", "e");
  const named = fc.option(person);
  const deciders = fc.uniqueArray(fc.record({ id: person, role: fc.constantFrom("approver", "admin") }), {
    selector: ({ id }) => id,
  });
  fc.assert(
    fc.property(
      fc.record({ ownerId: person, ownApproverId: named, defaultApproverId: named, secondApproverId: named, deciders }),
      (choices) => {
        const route = approvalRoute(choices);
        const eligible = choices.deciders.filter(({ id }) => id !== choices.ownerId);
        expect(route).toEqual([...new Set(route)].filter((id) => eligible.some((decider) => decider.id === id)));
        if (eligible.filter(({ role }) => role === "admin").length >= 2)
          expect(route).toHaveLength(choices.secondApproverId ? 2 : 1);
        if (eligible.some(({ id }) => id === choices.ownApproverId)) expect(route[0]).toBe(choices.ownApproverId);
      },
    ),
  );
});

test("a suggested period covers its expenses", () => {
  expect(suggestClaim(["2026-12-05", null], "2027-01-06", "ja")).toEqual({
    title: "2026年12月の経費",
    periodFrom: "2026-12-01",
    periodTo: "2026-12-31",
  });
  fc.assert(
    fc.property(fc.array(anyDay), anyDay, (days, today) => {
      const { periodFrom, periodTo } = suggestClaim(days, today, "en");
      return days.every((day) => periodFrom <= day && day <= periodTo);
    }),
  );
});
