import { cardSourcesApi } from "@expense/domain/api/cards";
import { MAX_STATEMENT_BYTES } from "@expense/domain/cards/statement";
import { Refusal } from "@expense/domain/errors";
import { router, useLocalSearchParams } from "expo-router";

import { call } from "@expense/common/api/call";
import { useAction } from "@expense/common/api/hooks";
import { showFailure, showSuccess } from "@expense/common/components/toast";
import { pickFiles, type PickedFile } from "@expense/common/device/files";

import { useSourceStrings } from "./strings";

export function useStatementImport() {
  const t = useSourceStrings();
  const { id } = useLocalSearchParams<{ id: string }>();

  const preview = useAction(
    async ({ file, size }: PickedFile) => {
      if (size > MAX_STATEMENT_BYTES) throw new Refusal("statement_too_large");
      return call(cardSourcesApi.previewStatement, { params: { id }, file });
    },
    // The screen shows the cause for as long as it takes to fix the file.
    { onError() {} },
  );
  const save = useAction(({ file }: PickedFile) => call(cardSourcesApi.importStatement, { params: { id }, file }), {
    onSuccess({ newCount }) {
      showSuccess(t.imported(newCount));
      router.dismissTo("/card-lines");
    },
  });
  const picked = preview.variables;

  return {
    fileName: picked?.name,
    report: preview.data,
    failure: preview.error,
    reading: preview.isPending,
    saving: save.isPending,
    // Any type: phones disagree on what a CSV file is, and the server goes by the content.
    choose: () => pickFiles().then(([file]) => file && preview.mutate(file), showFailure),
    save: () => picked && save.mutate(picked),
  };
}
