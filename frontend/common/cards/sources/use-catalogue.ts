import { cardSourcesApi, type LinkableIssuer } from "@expense/domain/api/cards";
import { issuerMatches, type SourceType } from "@expense/domain/cards/catalogue";
import { useState } from "react";
import { z } from "zod";

import { useApiQuery, type Paged } from "@expense/common/api/hooks";
import { useSchemaForm } from "@expense/common/forms/use-form";

const searchSchema = z.object({ typed: z.string() });

export function useCatalogue() {
  const { data, error, refetch } = useApiQuery(cardSourcesApi.catalogue);
  const search = useSchemaForm(searchSchema, { typed: "" });
  const typed = search.watch("typed");
  const [type, setType] = useState<SourceType | "all">("all");
  const [chosen, choose] = useState<LinkableIssuer>();

  const rows = data?.items.filter((issuer) => (type === "all" || issuer.type === type) && issuerMatches(issuer, typed));
  const list: Paged<LinkableIssuer> = { rows, error, refetch, hasMore: false, loadingMore: false, loadMore() {} };
  return {
    list,
    search,
    type,
    setType,
    chosen,
    choose,
    chooseOther: () => choose(data?.items.find(({ id }) => id === "other")),
    provider: data?.provider ?? null,
  };
}
