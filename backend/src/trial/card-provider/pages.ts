const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.6 system-ui, sans-serif; }
  body { max-width: 28rem; margin: 2rem auto; padding: 0 1rem; }
  aside { padding: 0.75rem 1rem; border: 2px dashed; border-radius: 12px; }
  a, button { display: block; box-sizing: border-box; width: 100%; margin: 0.75rem 0; padding: 0.75rem; border: 1px solid;
    border-radius: 24px; background: none; color: inherit; font: inherit; text-align: center; text-decoration: none; }
  .main { background: #006878; border-color: #006878; color: white; }`;

// Only our own wording and encoded URLs reach these pages.
const page = (title: string, body: string) => `<!doctype html>
<html lang="ja"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>代替プロバイダー / Stand-in provider</title><style>${STYLE}</style>
<main><aside>お試し用の代替プロバイダーです。実在のカードには接続せず、明細はすべて架空です。<br>
<span lang="en">This is a stand-in provider. It reaches no real card, and every line is invented.</span></aside>
<h1>${title}</h1>${body}</main></html>`;

export const consentPage = (issuerName: string, allow: string, deny: string) =>
  page(
    issuerName,
    `<p>経費精算に利用明細の読み取りを許可しますか？<br><span lang="en">Let Expense Settlement read this account's lines?</span></p>
    <a class="main" href="${allow}">許可する / Allow</a><a href="${deny}">許可しない / Deny</a>`,
  );

export const CONTROLS = {
  expire: "すべての同意を期限切れにする / Expire every consent",
  fail: "障害を起こす / Fail",
  "rate-limit": "回数制限をかける / Rate-limit",
  work: "正常に戻す / Work again",
};

export const controlPage = (behaviour: string) =>
  page(
    "動作の切り替え / Controls",
    `<p>現在 / Now: <strong>${behaviour}</strong></p><form method="post">${Object.entries(CONTROLS)
      .map(([value, label]) => `<button name="control" value="${value}">${label}</button>`)
      .join("")}</form>`,
  );
