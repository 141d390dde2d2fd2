import { expect, screenshot, test } from "./support/fixtures";

const press = (page, name) => page.getByRole("button", { name, exact: true }).click();

async function addVirtualAuthenticator(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("WebAuthn.enable");
  await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function createPasskey(page, name) {
  await press(page, "Add a passkey");
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await press(page, "Create passkey");
}

for (const client of ["web", "phone"] as const) {
  test(`a passkey is added, signs in, and is removed: ${client}`, async ({ open, company }) => {
    const page = await open(client, company.applicant);
    await addVirtualAuthenticator(page);
    async function signOutAndUsePasskey() {
      await page.goto(`/${client}/settings`);
      await press(page, "Sign out");
      await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
      await page.getByLabel("Email address").fill(company.applicant.email);
      await press(page, "Use a passkey");
    }

    await page.goto(`/${client}/settings/passkeys`);
    await screenshot(page, `passkeys-empty-${client}`);
    await createPasskey(page, "Work laptop");
    await expect(page.getByText(/^Added /)).toBeVisible();
    await createPasskey(page, "The same laptop");
    await expect(page.getByText("This device already has a passkey of yours.")).toBeVisible();
    await screenshot(page, `passkeys-again-${client}`);

    await signOutAndUsePasskey();
    await expect(page.getByLabel("Email address")).toBeHidden();
    await page.goto(`/${client}/settings/passkeys`);
    await expect(page.getByText(/^Last used /)).toBeVisible();
    await screenshot(page, `passkeys-${client}`);
    await press(page, "Remove Work laptop");
    await press(page, "Remove");
    await expect(page.getByText("No passkeys yet")).toBeVisible();

    await signOutAndUsePasskey();
    await expect(page.getByText("That passkey does not sign in this address.")).toBeVisible();
    await screenshot(page, `passkeys-refused-${client}`);
  });
}

test("mail follows the app's language, and can be turned off", async ({ open, company }) => {
  const me = () => company.applicant.get("/me");
  const page = await open("phone", company.applicant);
  await expect.poll(me).toMatchObject({ language: "en" });
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByRole("radio", { name: "日本語" }).click();
  await expect.poll(me).toMatchObject({ language: "ja" });

  await press(page, "通知設定");
  await page.getByRole("switch", { name: "メールで受け取る" }).click();
  await expect.poll(me).toMatchObject({ alertsByMail: false, alertsOnDevice: true });
  await screenshot(page, "notification-settings");
});
