import { FINDINGS } from "@expense/domain/findings";

import { listCompanyNames } from "../verify/repository";
import { verifyCompany } from "../verify/verify-company";
import { companyWithId, withServer } from "./with-server";

export const verify = ({ company }: { company?: string }) =>
  withServer(async (context) => {
    const companies = company ? [await companyWithId(context, company)] : await listCompanyNames(context.db);
    for (const { id, name } of companies) {
      const { entries, files, heads, findings, findingCount } = await verifyCompany(context, id);
      const outcome = findingCount === 0 ? "intact" : "NOT INTACT";
      console.log(`${name} (${id}): ${outcome}. Audit entries: ${entries}, files: ${files}, stored heads: ${heads}.`);
      for (const { kind, subject } of findings) console.log(`  ${FINDINGS[kind].en}: ${subject}`);
      if (findingCount > findings.length) console.log(`  and ${findingCount - findings.length} more`);
      if (findingCount > 0) process.exitCode = 1;
    }
  });
