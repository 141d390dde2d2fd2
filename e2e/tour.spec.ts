// Visits every screen of both browser builds and runs axe on it. By default each build is seen in one language and
// colour scheme. TOUR=full tries every pairing, the web client at a phone's width, the smallest phone, and the empty,
// loading and failed states. STOPS, a regular expression, narrows it, and SCREENSHOTS names a folder for pictures.
import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { expect, screenshot, test as base, type Client } from "./support/fixtures";
import { setScene } from "./support/scene";
import { stopsOf, TOURISTS, type Stop } from "./support/stops";

const LANGUAGES = ["en", "ja"] as const;
const SCHEMES = ["light", "dark"] as const;
const SIZES = {
  wide: { width: 1280, height: 800 },
  narrow: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
};

type Variant = {
  client: Client;
  size: keyof typeof SIZES;
  language: (typeof LANGUAGES)[number];
  colorScheme: (typeof SCHEMES)[number];
  state?: "empty" | "loading" | "failed";
};

const WEB = { client: "web", size: "wide", language: "en", colorScheme: "light" } as const;
const PHONE = { client: "phone", size: "narrow", language: "ja", colorScheme: "dark" } as const;

const everyVariant = (): Variant[] => [
  ...[WEB, { ...WEB, size: "narrow" } as const, PHONE].flatMap((variant) =>
    LANGUAGES.flatMap((language) => SCHEMES.map((colorScheme) => ({ ...variant, language, colorScheme }))),
  ),
  ...LANGUAGES.map((language) => ({ ...PHONE, size: "small", language }) as const),
  ...[WEB, PHONE].flatMap((variant) =>
    (["empty", "loading", "failed"] as const).map((state) => ({ ...variant, state })),
  ),
];
const VARIANTS: Variant[] = process.env.TOUR === "full" ? everyVariant() : [WEB, PHONE];

const test = base.extend({
  toured: [
    async ({ backend }, use) => {
      const company = await backend.addCompany();
      await use({ company, scene: await setScene(backend, company) });
    },
    { scope: "worker", timeout: 120_000 },
  ],
});
// The operators' queue spans companies, so the scene needs a backend of its own.
test.use({ backendOptions: { settings: { secret: "a secret for the tour" } } });
test.setTimeout(600_000);

const shown = (page: Page, role: Parameters<Page["getByRole"]>[0], name?: RegExp) =>
  page.getByRole(role, { name }).filter({ visible: true });

/** As the browser's Back and Forward do, which spares loading the app for each screen. */
const goTo = (page: Page, url: string) =>
  page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
    return new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  }, url);

/** The words of a heading that break across lines, button labels that are cut short, and text outside its box. */
function crampedTexts() {
  const broken = [...document.querySelectorAll("h1, h2")].flatMap(({ firstChild: text }) =>
    [...(text?.nodeValue?.matchAll(/[a-z]+/gi) ?? [])].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      return range.getClientRects().length > 1 ? word : [];
    }),
  );
  const cut = [...document.querySelectorAll("[data-testid=button-text]")].filter(
    (label) => label.scrollWidth > label.clientWidth,
  );
  const spilled = [...document.querySelectorAll("div[dir=auto]")].filter(
    (text) =>
      getComputedStyle(text).position !== "absolute" &&
      text.getBoundingClientRect().right > text.parentElement.getBoundingClientRect().right + 1,
  );
  return [...broken, ...[...cut, ...spilled].map((text) => text.textContent)];
}

async function faultsOf(page: Page, { language }: Variant) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  const { lang, title, overflows } = await page.evaluate(() => ({
    lang: document.documentElement.lang,
    title: document.title,
    overflows: document.body.scrollWidth > innerWidth,
  }));
  if (lang !== language) faults.push(`The page's language is ${lang}`);
  if (!title.includes(" | ")) faults.push(`The page's title is only ${title}`);
  if (overflows) faults.push("The page is wider than the window");
  for (const text of await page.evaluate(crampedTexts)) faults.push(`There is no room for "${text}"`);
  return faults;
}

for (const variant of VARIANTS) {
  const { client, size, language, colorScheme, state } = variant;
  const label = [client, size, language, colorScheme, state].filter(Boolean).join("-");

  test(`every screen is accessible: ${label}`, async ({ open, backend, toured: { company, scene } }) => {
    const people = state === "empty" ? await backend.addCompany() : company;
    const options = { viewport: SIZES[size], locale: language, colorScheme, reducedMotion: "reduce" };
    const stops = stopsOf(client, scene, company)
      .filter(({ name }) => new RegExp(process.env.STOPS ?? "").test(name))
      .filter(({ press, path }) => !state || (press.length === 0 && (state !== "empty" || !/[\da-f]{8}-/.test(path))));
    const faults: string[] = [];

    async function inspect(page: Page, name: string) {
      await screenshot(page, `${label}/${name}`);
      faults.push(...(await faultsOf(page, variant)).map((fault) => `${name}: ${fault}`));
    }

    async function visit(page: Page, { name, path, press }: Stop, isIdle: () => boolean) {
      async function settle() {
        await expect(shown(page, "heading").first()).toBeVisible();
        if (state === "loading") return;
        await expect(shown(page, "progressbar")).toHaveCount(0);
        await expect.poll(isIdle, { intervals: [50] }).toBe(true);
      }
      await goTo(page, `/${client}${path}`);
      await settle();
      for (const control of press) {
        await shown(page, "button", control)
          .or(shown(page, "radio", control))
          .first()
          .click();
        await settle();
      }
      if (state !== "failed") await expect(page.getByText(/could not be loaded|読み込めません/)).toHaveCount(0);
      await inspect(page, name);
      if ((await shown(page, "dialog").count()) > 0) await page.keyboard.press("Escape");
      await expect(shown(page, "dialog")).toHaveCount(0);
    }

    const signedOut = await open(client, null, options);
    await expect(shown(signedOut, "textbox")).toBeVisible();
    await inspect(signedOut, "sign-in");

    for (const role of TOURISTS.filter((role) => stops.some((stop) => stop.role === role))) {
      const page = await open(client, people[role], options);
      const calls = new Set();
      page.on("request", (request) => request.resourceType() === "fetch" && calls.add(request));
      page.on("requestfinished", (request) => calls.delete(request));
      page.on("requestfailed", (request) => calls.delete(request));
      page.on("console", (message) => {
        const isAboutACall = message.text().startsWith("Failed to load resource");
        if (message.type() === "error" && !isAboutACall) faults.push(`${page.url()}: ${message.text()}`);
      });
      if (state === "loading" || state === "failed") {
        await page.route("**/*", (route) => {
          if (!route.request().headers().authorization) return route.continue();
          if (state === "failed") return route.abort();
        });
      }
      for (const stop of stops.filter((stop) => stop.role === role)) {
        await test.step(stop.name, () => visit(page, stop, () => calls.size === 0));
      }
      // Leaving the desk hands its receipts back.
      await goTo(page, `/${client}/settings`);
      await expect(page).toHaveTitle(/Settings|設定/);
      await page.close();
    }
    expect(faults).toEqual([]);
  });
}
