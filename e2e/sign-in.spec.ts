import { expect, screenshot, test } from "./support/fixtures";

for (const client of ["phone", "web"] as const) {
  test(`${client}: sign-in survives an outage and a wrong code, keeps a link, and lasts until sign-out`, async ({
    open,
    company,
  }) => {
    const page = await open(client, null);
    await page.goto(`/${client}/settings`);
    await page.getByLabel("Email address").fill(company.applicant.email);
    await expect(page.getByText("Trial: not for real books.")).toBeVisible();
    await screenshot(page, `${client}-sign-in`);

    await page.context().setOffline(true);
    await page.getByRole("button", { name: "Send code" }).click();
    await expect(page.getByRole("alert")).toContainText("The server cannot be reached");
    await page.context().setOffline(false);
    await page.getByRole("button", { name: "Try again" }).click();

    await page.getByLabel("6-digit code").fill("123456");
    await page.keyboard.press("Enter");
    await expect(page.getByRole("alert")).toContainText("That code is wrong");
    await page.getByLabel("6-digit code").fill("０００ ０００");
    await page.getByRole("button", { name: "Sign in", exact: true }).click();
    await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();

    await page.getByRole("radio", { name: "日本語" }).click();
    await page.reload();
    await expect(page.getByRole("heading", { name: "設定" })).toBeVisible();
    await screenshot(page, `${client}-settings`);
    if (client === "web") expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/refreshToken|@/);

    await page.getByRole("button", { name: "ログアウト" }).click();
    await page.getByRole("dialog").getByRole("button", { name: "ログアウト" }).click();
    await expect(page.getByLabel("メールアドレス")).toBeVisible();
    await page.reload();
    await expect(page.getByLabel("メールアドレス")).toBeVisible();
  });
}
