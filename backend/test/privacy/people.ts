export const BANK_DETAILS = {
  bankName: "みなと銀行",
  bankCode: "0562",
  branchName: "本店営業部",
  branchCode: "001",
  accountType: "ordinary",
  accountNumber: "7654321",
  holderName: "サトウ ハナコ",
};
