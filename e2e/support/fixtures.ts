import { test as base, expect, type BrowserContextOptions, type Page } from "@playwright/test";

import { startBackend, type Backend, type Company } from "../../backend/test/backend";

export type Client = "phone" | "web";

export const DEVICES: Record<Client, BrowserContextOptions> = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, permissions: ["camera"] },
  web: { viewport: { width: 1280, height: 800 } },
};

const SIGN_IN_WORDS = {
  email: /Email address|メールアドレス/,
  send: /Send code|コードを送/,
  code: /6-digit code|6桁/,
  enter: /^(Sign in|ログイン)$/,
};

/** Signs in through the screen, with the trial's code. */
export async function signIn(page: Page, client: Client, email: string) {
  await page.goto(`/${client}/`);
  await page.getByLabel(SIGN_IN_WORDS.email).fill(email);
  await page.getByRole("button", { name: SIGN_IN_WORDS.send }).click();
  const code = page.getByLabel(SIGN_IN_WORDS.code);
  await code.fill("000000");
  await page.getByRole("button", { name: SIGN_IN_WORDS.enter }).click();
  await expect(code).toBeHidden();
}

/** Saves a picture for a person to look at, when `SCREENSHOTS` names a folder. */
export async function screenshot(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  // Paper animates in JavaScript, which Playwright cannot fast-forward.
  await page.waitForTimeout(600);
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
}

type Fixtures = {
  /** A company of this test's own, with an API client for each of its people. */
  company: Company;
  /** A browser of its own at that client's size, signed in unless `person` is null. An uncaught error fails the test. */
  open: (client: Client, person: { email: string } | null, options?: BrowserContextOptions) => Promise<Page>;
};

export const test = base.extend<Fixtures, { backend: Backend; backendOptions: Parameters<typeof startBackend>[0] }>({
  backendOptions: [{}, { scope: "worker", option: true }],
  backend: [
    async ({ backendOptions }, use) => {
      const backend = await startBackend(backendOptions);
      await use(backend);
      await backend.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],
  baseURL: ({ backend }, use) => use(backend.url),
  async company({ backend }, use) {
    await use(await backend.addCompany());
    backend.setClock();
  },
  async open({ browser, baseURL }, use) {
    const pages: Page[] = [];
    const errors: Error[] = [];
    await use(async (client, person, options) => {
      const page = await browser.newPage({ baseURL, ...DEVICES[client], ...options });
      pages.push(page.on("pageerror", (error) => errors.push(error)));
      if (person) await signIn(page, client, person.email);
      else await page.goto(`/${client}/`);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
});

export { expect };
