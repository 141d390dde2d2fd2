import { companyApi } from "@expense/domain/api/company";

import { useApiQuery } from "@expense/common/api/hooks";
import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { Notice } from "@expense/common/components/Notice";
import { LoadedScreen } from "@expense/common/components/Screen";
import { FormScreen } from "@expense/common/forms/FormScreen";

import { useApproverOptions } from "../use-approver-options";
import { useCompanyStrings } from "./strings";
import { useRouteEdit } from "./use-company";

function RouteForm({ approverIds }: { approverIds: string[] }) {
  const t = useCompanyStrings();
  const editing = useRouteEdit(approverIds);
  const { control } = editing.form;
  const first = useApproverOptions({});
  const second = useApproverOptions({ nobody: t.noSecond });
  return (
    <FormScreen title={t.routeTitle} actions={editing}>
      <ChoiceField control={control} name="first" label={t.first} hint={t.firstHint} {...first} />
      <ChoiceField control={control} name="second" label={t.second} {...second} />
      <Notice message={t.routeNote} />
    </FormScreen>
  );
}

export function RouteScreen() {
  const t = useCompanyStrings();
  return (
    <LoadedScreen title={t.routeTitle} query={useApiQuery(companyApi.route)}>
      {(route) => <RouteForm approverIds={route.approverIds} />}
    </LoadedScreen>
  );
}
