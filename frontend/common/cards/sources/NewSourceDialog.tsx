import type { LinkableIssuer } from "@expense/domain/api/cards";
import { LINK_METHODS } from "@expense/domain/cards/sources";
import { nameInput } from "@expense/domain/inputs";
import { MAX_NAME_LENGTH } from "@expense/domain/limits";
import { z } from "zod";

import { ChoiceField } from "@expense/common/components/fields/ChoiceField";
import { SwitchField } from "@expense/common/components/fields/SwitchField";
import { TextField } from "@expense/common/components/fields/TextField";
import { Notice } from "@expense/common/components/Notice";
import { FormDialog } from "@expense/common/forms/FormDialog";
import { useSchemaForm } from "@expense/common/forms/use-form";
import { useLanguage } from "@expense/common/i18n/language";

import { linkSource } from "./link-source";
import { useSourceStrings } from "./strings";

const schema = z.object({ label: nameInput, method: z.enum(LINK_METHODS), isCompanyCard: z.boolean() });

type Props = { issuer: LinkableIssuer; provider: { name: string; standIn: boolean } | null; onClose: () => void };

export function NewSourceDialog({ issuer, provider, onClose }: Props) {
  const t = useSourceStrings();
  const name = issuer.name[useLanguage()];
  const form = useSchemaForm(schema, {
    label: name,
    method: issuer.byConsent ? "consent" : "file",
    isCompanyCard: false,
  });
  const { control } = form;
  const methods = (["consent", "file"] as const).map((value) => ({ value, label: t.methods[value] }));
  const consentHint = provider?.standIn ? t.standInHint : t.consentHint(provider?.name ?? "");
  const fileHint = issuer.byOwnLayout ? t.ownLayoutHint : t.plainFileHint;
  return (
    <FormDialog
      title={name}
      form={form}
      submitLabel={t.continue}
      onClose={onClose}
      onSubmit={({ isCompanyCard, ...source }) =>
        linkSource({ ...source, issuer: issuer.id, paidBy: isCompanyCard ? "company" : "employee" })
      }
    >
      <TextField control={control} name="label" label={t.label} limit={MAX_NAME_LENGTH} />
      <SwitchField control={control} name="isCompanyCard" label={t.companyCard} hint={t.companyCardHint} />
      {issuer.byConsent && <ChoiceField chips control={control} name="method" label={t.method} options={methods} />}
      <Notice message={form.watch("method") === "consent" ? consentHint : fileHint} />
    </FormDialog>
  );
}
