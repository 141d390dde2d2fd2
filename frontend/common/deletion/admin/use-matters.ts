import { deletionApi, type DeletionRequest, type Matters, type Settlement } from "@expense/domain/api/deletion";
import { idSchema } from "@expense/domain/inputs";
import { formatYen } from "@expense/domain/money";
import { z } from "zod";

import { useApproverOptions } from "@expense/common/admin/use-approver-options";
import { call } from "@expense/common/api/call";
import { useAction } from "@expense/common/api/hooks";
import { confirm } from "@expense/common/components/confirm";
import { useSchemaForm, useSubmit } from "@expense/common/forms/use-form";

import { useRequestStrings } from "./strings";

export type OpenClaim = Matters["unpaid"]["claims"][number];
export type ClaimAction = Exclude<Settlement["action"], "reassign">;

const settle = ({ id }: DeletionRequest, body: Settlement) => call(deletionApi.settle, { params: { id }, body });

export function useClaimSettling(request: DeletionRequest) {
  const t = useRequestStrings();
  return useAction(async ({ claim, action }: { claim: OpenClaim; action: ClaimAction }) => {
    const question =
      action === "withdraw"
        ? { title: t.withdrawTitle, message: t.withdrawMessage }
        : { title: t.paidTitle(formatYen(claim.reimburseYen)), message: t.paidMessage };
    if (await confirm({ ...question, confirmLabel: t[action] })) await settle(request, { action, claimId: claim.id });
  }).mutate;
}

const successorForm = z.object({ successorId: idSchema });

export function useReassigning(request: DeletionRequest) {
  const form = useSchemaForm(successorForm, { successorId: "" });
  return {
    form,
    successors: useApproverOptions({ except: request.userId }),
    ...useSubmit(form, (values) => settle(request, { action: "reassign", ...values })),
  };
}
