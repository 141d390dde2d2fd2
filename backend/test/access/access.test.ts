import { expect, test } from "vitest";

import { useBackend } from "../use-backend";
import { PERSONAS } from "./expectation";
import { EXPECTATIONS, sendAs } from "./expectations";

const backend = useBackend();

test("every route in the OpenAPI document has an expectation", async () => {
  const { paths } = await backend.signedOut.get("/openapi.json");
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(documented.sort()).toEqual(Object.keys(EXPECTATIONS).sort());
});

test.each(Object.entries(EXPECTATIONS))("%s", async (route, expectation) => {
  const [method] = route.split(" ");
  const send = (caller, request?) => sendAs(caller, route, request);
  if (expectation === "public") return expect((await send(backend.signedOut)).body?.code).not.toBe("unauthenticated");

  const [company, other] = [await backend.addCompany(), await backend.addCompany()];
  const people = {
    ...company,
    otherApplicant: other.applicant,
    otherApprover: other.approver,
    otherAdmin: other.admin,
  };
  const { roles, allowed = roles, refused = {}, arrange = () => ({}) } = expectation;
  const wanted = { signedOut: 401 };
  const got = {};

  // Refusals share one arrangement. That it still succeeds afterwards shows that they changed nothing.
  let request = await arrange(company, people[allowed[0]], backend);
  got.signedOut = (await send(backend.signedOut, request)).status;
  for (const persona of PERSONAS.filter((one) => !allowed.includes(one))) {
    wanted[persona] = roles.includes(persona) ? (refused[persona] ?? 404) : 403;
    got[persona] = (await send(people[persona], request)).status;
  }

  const ownIds = [company.id, company.applicant.id];
  for (const [index, persona] of allowed.entries()) {
    if (index > 0 && method !== "GET") request = await arrange(company, people[persona], backend);
    const { status, bytes } = await send(people[persona], request);
    wanted[persona] = "success";
    got[persona] = status < 300 ? "success" : `${status} ${bytes}`;
    if (persona.startsWith("other")) expect(ownIds.filter((id) => bytes.includes(id))).toEqual([]);
  }
  expect(got).toEqual(wanted);
});
