// Takes a request that would succeed, and replaces one documented field at a time with something odd.
import { isErrorCode } from "@expense/domain/errors";
import { expect, test } from "vitest";

import { announce } from "../steps";
import { useBackend } from "../use-backend";
import { EXPECTATIONS, sendAs } from "./expectations";

const backend = useBackend();

const ODD_TEXT = "a\0b\ud800'\"\\%$1".repeat(9);
const ODD_VALUES = [ODD_TEXT, "0000-01-01", 2 ** 31, [null]];

function fieldsOf({ parameters = [], requestBody }) {
  const schema = requestBody?.content["application/json"]?.schema ?? {};
  const names = (schema.oneOf ?? schema.anyOf ?? [schema]).flatMap(({ properties = {} }) => Object.keys(properties));
  return [
    ...parameters.map((one) => [one.in === "path" ? "params" : "query", one.name]),
    ...[...new Set(names)].map((name) => ["body", name]),
  ];
}

test("odd input to any route succeeds, or is refused with one of our codes", async () => {
  const { paths } = await backend.signedOut.get("/openapi.json");
  const idle = await backend.addCompany();
  const faults = [];
  for (const [route, expectation] of Object.entries(EXPECTATIONS)) {
    const [method, path] = route.split(" ");
    const { roles = [], allowed = roles, arrange = () => ({}) } = expectation;
    const fields = fieldsOf(paths[path][method.toLowerCase()]);
    let caller, request;
    for (const [part, name] of fields) {
      for (const value of part === "params" ? [ODD_TEXT.repeat(2)] : ODD_VALUES) {
        if (!request) {
          const isBare = fields.every(([one]) => one === "params");
          const company = isBare ? idle : await backend.addCompany();
          caller = company[allowed[0]] ?? backend.signedOut;
          request = isBare ? {} : await arrange(company, caller, backend);
        }
        const odd = { ...request, [part]: { ...request[part], [name]: value } };
        const { status, body } = await sendAs(caller, route, odd);
        if (status >= 500 || (status >= 400 && !isErrorCode(body?.code)))
          faults.push(`${route} ${name}=${JSON.stringify(value)}: ${status}`);
        // It may have used up what was arranged.
        if (status < 300 && ["POST", "PUT"].includes(method)) request = undefined;
      }
    }
  }
  expect(faults).toEqual([]);
});

test("a path that cannot be decoded is not found", async () => {
  expect(await backend.signedOut.refusal("GET", "/receipts/%E0%A4%A")).toBe("404 not_found");
});

test("an upload that ends early may be sent again, and a form is no JSON", async () => {
  const { applicant } = await backend.addCompany();
  const { accessToken } = await backend.signedOut.post("/auth/verify", { email: applicant.email, code: "000000" });
  const reply = await fetch(`${backend.url}/receipts/${await announce(applicant)}/image`, {
    method: "PUT",
    headers: { authorization: `Bearer ${accessToken}`, "content-type": "multipart/form-data; boundary=b" },
    body: '--b\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\nhalf',
  });
  expect([reply.status, (await reply.json()).code]).toEqual([408, "upload_cut_short"]);
  expect(await applicant.refusal("PATCH", "/me", new FormData())).toBe("415 json_expected");
});

test("a mistyped code is a wrong code, and a name that shows nothing is no name", async () => {
  const { applicant } = await backend.addCompany();
  const attempt = { email: applicant.email, code: "12345" };
  expect(await backend.signedOut.refusal("POST", "/auth/verify", attempt)).toBe("401 wrong_code");
  expect(await applicant.refusal("PATCH", "/me", { displayName: "\u200b" })).toBe("400 invalid_request");
});
