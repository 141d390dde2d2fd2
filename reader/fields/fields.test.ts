import { describe, expect, test } from "vitest";

import { cornersOf, extractFields } from "./index";
import { printed, read, TODAY } from "./test/printed";
import { SAMPLES } from "./test/samples";

const dateOf = (line: string) => read(`領収書\n${line}\n合計  ¥500`).date;
const regNoOf = (line: string) => read(`領収書\n合計  ¥500\n${line}`).payeeRegNo;

describe("layouts", () => {
  test.each(SAMPLES)("%s", (_name, print, fields) => {
    expect(read(print)).toMatchObject(fields);
  });
});

describe("the total", () => {
  test("known fault 10: a receipt that ends before its total has none", () => {
    const items = "まるや\n領収書\n2026年3月5日\nおにぎり  ¥150\nお茶  ¥130\n電池  ¥880";
    expect(read(items)).toMatchObject({ amountYen: null, date: "2026-03-05", warnings: ["cut_off"] });
    expect(read(`${items}\n小計  ¥1,160`).amountYen).toBeNull();
    expect(read(`${items}\n小計  ¥1,160\n消費税  ¥116`).amountYen).toBeNull();
  });

  test("known fault 11: the total is neither the cash nor the change, and 令和 is a year", () => {
    const fields = read("令和6年10月3日(木)\n#合計  ¥246\n#お預り  ¥500\n#お釣  ¥254");
    expect(fields).toMatchObject({ amountYen: 246, date: "2024-10-03" });
    expect(fields.sure).toEqual(expect.arrayContaining(["amountYen", "date"]));
  });

  test("known fault 11: a yen sign read as 4 is found out by the change", () => {
    expect(read("合計  4246\nお預り  ¥500\nお釣  ¥254").amountYen).toBe(246);
    expect(read("合計  4246\nお預り  4500\nお釣  4254").amountYen).toBe(246);
    expect(read("合計  4246\nお預り  5000\nお釣  754").amountYen).toBe(4246);
  });

  test.each(["合言十", "信計", "お買上計", "合 計", "交通系", "現計"])("is found after %s", (label) => {
    expect(read(`領収書\nパン  ¥200\n牛乳  ¥157\n${label}  ¥357`).amountYen).toBe(357);
  });

  test("a refund is no expense", () => {
    expect(read("返品レシート\nシャツ  -¥1,100\n合計  -¥1,100\n現金  ¥1,100").amountYen).toBeNull();
  });

  test("is unsure when it is a fare whose own total was not read", () => {
    expect(read("領収書\nメーター料金  2,000円\n割引  -200円").sure).not.toContain("amountYen");
    expect(read("領収書\n運賃  ¥6,690\n運賃合計  ¥6,690\n現金支払  ¥7,620").sure).not.toContain("amountYen");
  });

  test("is unsure when the receipt's own sums contradict it", () => {
    expect(read("小計  ¥1,380\n合計  ¥1,880\nお預り  ¥2,000\nお釣  ¥620")).toMatchObject({ amountYen: 1380 });
    expect(read("合計  ¥1,880\nお預り  ¥2,000\nお釣  ¥620").sure).not.toContain("amountYen");
    expect(read("合計  ¥1,880\n内消費税  ¥125").sure).not.toContain("amountYen");
  });
});

describe("the date", () => {
  test.each([
    ["2025.-8.26", "2025-08-26"],
    ["2024年-6月23日", "2024-06-23"],
    ["2023/ 7/ 3 12:00", "2023-07-03"],
    ["２０２４年１２月２８日(土)15:19", "2024-12-28"],
    ["2024/12/2815:19", "2024-12-28"],
    ["R4.9.24", "2022-09-24"],
    ["令和元年5月1日", "2019-05-01"],
    ["平成30年1月9日", "2018-01-09"],
    ["30.1.9", "2018-01-09"],
    ["令和八年五月二十一日", "2026-05-21"],
    ["'26-6-3(水)", "2026-06-03"],
    ["28 Dec 2024", "2024-12-28"],
    ["12/28/2024", "2024-12-28"],
    ["024年12月28日", "2024-12-28"],
    ["2024年12月288(土)", "2024-12-28"],
    ["2024年12目28日", "2024-12-28"],
  ])("%s", (line, day) => expect(dateOf(line)).toBe(day));

  test.each(["有効期限 2026年12月31日", "2027年1月7日", "2026年2月30日", "港区芝浦3-4-7", "TEL 03-12-11", "12月28日"])(
    "is not %s",
    (line) => expect(dateOf(line)).toBeNull(),
  );

  test("is unsure when it is only the day of entry, or when the paper's digits are known to be misread", () => {
    expect(read("領収書\n入庫 2026年3月5日(木) 20:02\n合計  ¥500").sure).not.toContain("date");
    expect(read("領収書\n登録番号 T8000012050002\n2026年3月5日\n合計  ¥500").sure).not.toContain("date");
  });

  test("is unsure when it falls on another weekday than the printed one", () => {
    expect(read("領収書\n2026年3月5日(月)\n合計  ¥500").sure).not.toContain("date");
  });
});

describe("the registration number", () => {
  test.each([
    "登録番号 T7000012050002",
    "事業者番号:T7-0000-1205-0002",
    "T 7 0 0 0 0 1 2 0 5 0 0 0 2",
    "登録番号 17000012050002",
    "登録番号 7000012050002",
    "登録番号 T7OOOO12O5OOO2",
    "登録番号 T70000120\n50002",
    "登録番号 T7000012050002 12:30",
  ])("%s", (line) => expect(regNoOf(line)).toBe("T7000012050002"));

  test("is never a bare code, even one with a fitting check digit", () => {
    expect(regNoOf("7000012050002")).toBeNull();
    expect(regNoOf("伝票番号 17000012050002")).toBeNull();
  });

  test("is offered, unsure, when its check digit fails", () => {
    const fields = read("領収書\n登録番号 T8000012050002");
    expect(fields).toMatchObject({ payeeRegNo: "T8000012050002", sure: [] });
  });
});

describe("the payee", () => {
  const payeeOf = (head: string) => read(`${head}\nTEL 03-0000-1111\n2026年3月5日\n合計  ¥500`).payee;

  test("a chain's misread logo is put right", () => {
    expect(payeeOf("#7セフンーイレプン\n青波2丁目店")).toBe("セブン-イレブン");
    expect(payeeOf("#FamiiyMarl\n青波駅前店")).toBe("FamilyMart");
    expect(payeeOf("#MINJSTQP\n青波駅前店")).toBe("MINISTOP");
  });

  test("plain print puts a misread logo right", () => {
    const [logo, ...rest] = printed("#青披餃子\n青波餃子のまんぷく\nTEL 03-0000-1111\n合計  ¥500");
    expect(extractFields([{ ...logo, confidence: 0.95 }, ...rest], { today: TODAY }).payee).toBe("青波餃子のまんぷく");
  });

  test("a department store is only where its tenant stands", () => {
    expect(payeeOf("菓匠 みやび\n伊勢丹新宿店")).toBe("菓匠 みやび 伊勢丹新宿店");
  });

  test("a clear name that only resembles a chain's is kept", () => {
    expect(payeeOf("クスリのアオイ")).toBe("クスリのアオイ");
  });
});

describe("what is no yen receipt", () => {
  test.each([
    "Corner Deli\n03/04/2026\nSandwich  $8.50\nTotal  $12.00",
    "領収書\n2026年3月4日\nご利用ありがとうございます\nプラン  US$20.00\n合計  US$22.00",
    "領収書\nいつもありがとうございます\nプランのご利用\n合計  $20",
    "Cafe Lindenhof\nKaffee  3,50\nKuchen  4,20\nTotal  7,70 €",
    "便利店\n矿泉水  2.50\n面包  10.00\n合計  ¥12.50",
  ])("other money is never read as yen: %#", (print) => {
    expect(read(print)).toMatchObject({ amountYen: null, taxRates: [], warnings: ["foreign_currency"] });
  });

  test("other text says so and offers nothing", () => {
    const fields = read("#会議のお知らせ\n2026年3月5日 10:00\n第2会議室 301");
    expect(fields).toMatchObject({ date: null, amountYen: null, payee: null, warnings: ["not_receipt"] });
    expect(extractFields([], { today: TODAY }).warnings).toEqual(["not_receipt"]);
  });
});

describe("what only a PDF's text layer gives", () => {
  const receipt = printed("#まるや\n2026年3月5日\n#合計  ¥500");
  const below = (text, index) => ({
    text,
    corners: cornersOf({ left: 0, top: 200 + 30 * index, width: 200, height: 20 }),
  });
  const readWith = (lines) => extractFields([...receipt, ...lines], { today: TODAY });

  test("the total is found among thousands of prices, and a book is no receipt", () => {
    const prices = (count) => Array.from({ length: count }, (_, index) => below(`品 ¥${1000 + index}`, index));
    expect(readWith(prices(3000)).amountYen).toBe(500);
    expect(readWith(prices(20_000)).warnings).toEqual(["not_receipt"]);
  });

  test("an endless line, and one that is nowhere, change nothing", () => {
    const nowhere = { text: "合計 ¥900", corners: [{ x: NaN, y: Infinity }] };
    expect(readWith([below("1".repeat(1_000_000), 0), nowhere])).toEqual(readWith([]));
  });

  test("a glyph without a character stays out of the payee, which must be stored", () => {
    expect(read("#まる\0や\ud800商店\n合計  ¥500").payee).toBe("まる や 商店");
  });
});

test("lines with no stated confidence give the same values", () => {
  const [, print, fields] = SAMPLES[0]!;
  const lines = printed(print).map(({ text, corners }) => ({ text, corners }));
  expect(extractFields(lines, { today: TODAY })).toMatchObject(fields);
});
