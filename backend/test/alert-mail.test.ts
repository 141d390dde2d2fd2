import { expect, onTestFinished, test } from "vitest";

import { addItem, approvedClaim, eventually, inboxOf, submittedClaim } from "./steps";
import { useBackend } from "./use-backend";

const backend = useBackend();

const mailsTo = ({ email }) => backend.mails.filter(({ to }) => to === email);
const firstMailTo = (person) => eventually(() => mailsTo(person)[0]);

test("a decision is mailed in the person's language, with a link and no names or amounts", async () => {
  const company = await backend.addCompany();
  await company.applicant.patch("/me", { language: "en" });
  const claim = await approvedClaim(company);

  const [waiting, approved] = [await firstMailTo(company.approver), await firstMailTo(company.applicant)];
  expect(waiting.subject).toBe("【経費精算】承認待ちの申請があります");
  expect(waiting.text).toContain(`${backend.url}/web/approvals/${claim.id}`);
  expect(approved.subject).toBe("Expense Settlement: Your claim was approved");
  expect(approved.text).toContain(`${backend.url}/web/claims/${claim.id}`);
  expect(JSON.stringify([waiting, approved])).not.toMatch(/佐藤|鈴木|3,300|¥|3月の経費|こもれび/);
});

test("with mail turned off, the inbox alone gets it", async () => {
  const company = await backend.addCompany();
  await company.approver.patch("/me", { alertsByMail: false });
  await approvedClaim(company);
  await firstMailTo(company.applicant);
  expect(mailsTo(company.approver)).toEqual([]);
  expect(await inboxOf(company.approver)).toEqual(["claim_waiting"]);
});

test("a sign-in code does not wait behind other mail", async () => {
  const company = await backend.addCompany();
  const { mailer, settings } = backend.context;
  const { send } = mailer;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  mailer.send = async (mail, userId) =>
    send(mail.to === company.approver.email ? await held.then(() => mail) : mail, userId);
  settings.trialCode = undefined;
  onTestFinished(() => {
    release();
    Object.assign(mailer, { send });
    Object.assign(settings, { trialCode: "000000" });
  });

  await submittedClaim(company, [await addItem(company)]);
  await backend.signedOut.post("/auth/start", { email: company.colleague.email });
  const code = await eventually(() => backend.mails.find(({ to }) => to === company.colleague.email));
  expect(code.text).toMatch(/\d{6}/);
  expect(backend.mails.map(({ to }) => to)).not.toContain(company.approver.email);
});
