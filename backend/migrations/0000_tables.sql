CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid,
	"at" timestamp (3) with time zone NOT NULL,
	"digest" text NOT NULL,
	"hash" text NOT NULL,
	CONSTRAINT "audit_entries_companyId_sequence_unique" UNIQUE("company_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "audit_heads" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"sequence" bigint DEFAULT 0 NOT NULL,
	"hash" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_values" (
	"entry_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"salt" text NOT NULL,
	"change" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"signed_in_at" timestamp (3) with time zone NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"digest" text NOT NULL,
	"tries_left" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"sealed" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "export_claims" (
	"claim_id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"export_id" uuid NOT NULL,
	"last_row" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "export_jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"format" text NOT NULL,
	"state" text DEFAULT 'queued' NOT NULL,
	"file_key" text,
	"sha256" text,
	"claim_count" integer NOT NULL,
	"item_count" integer NOT NULL,
	"total_yen" bigint NOT NULL,
	"evidence_until" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mail_batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"barcode" text NOT NULL,
	"received_at" timestamp (3) with time zone,
	"count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "mail_batches_barcode_companyId_unique" UNIQUE("barcode","company_id")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"verdict" jsonb NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_consents" (
	"state" text PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"source" jsonb NOT NULL,
	"sealed_verifier" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_lines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"external_id" text NOT NULL,
	"id_is_stale" boolean DEFAULT false NOT NULL,
	"date" date NOT NULL,
	"description" text NOT NULL,
	"amount_yen" integer NOT NULL,
	"dismissed" boolean DEFAULT false NOT NULL,
	"item_id" uuid,
	CONSTRAINT "card_lines_itemId_unique" UNIQUE("item_id"),
	CONSTRAINT "card_lines_sourceId_externalId_unique" UNIQUE("source_id","external_id")
);
--> statement-breakpoint
CREATE TABLE "card_revocations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sealed_tokens" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_sources" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"issuer" text NOT NULL,
	"type" text NOT NULL,
	"label" text NOT NULL,
	"paid_by" text NOT NULL,
	"method" text NOT NULL,
	"state" text NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"last_sync_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"provider_ref" text DEFAULT '' NOT NULL,
	"consent_id" uuid,
	"sealed_tokens" text,
	"feed_cursor" text,
	"sync_problem" text,
	"busy_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"period_from" date NOT NULL,
	"period_to" date NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"step" integer DEFAULT 0 NOT NULL,
	"approver_ids" uuid[] DEFAULT '{}' NOT NULL,
	"waiting_for" uuid,
	"total_yen" bigint DEFAULT 0 NOT NULL,
	"reimburse_yen" bigint DEFAULT 0 NOT NULL,
	"item_count" integer DEFAULT 0 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"restricted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"decided_at" timestamp (3) with time zone,
	"evidence_until" date,
	"exported_at" timestamp (3) with time zone,
	"planned_pay_on" date,
	"paid_on" date,
	"settled_elsewhere" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"claim_id" uuid NOT NULL,
	"approver_id" uuid,
	"action" text NOT NULL,
	"reason" text,
	"step" integer NOT NULL,
	"claim_version" integer NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"receipt_id" uuid,
	"card_line_id" uuid,
	"claim_id" uuid,
	"category_id" uuid,
	"date" date,
	"amount_yen" integer,
	"date_edited" boolean DEFAULT false NOT NULL,
	"amount_edited" boolean DEFAULT false NOT NULL,
	"purpose" text DEFAULT '' NOT NULL,
	"attendees" text,
	"paid_by" text DEFAULT 'employee' NOT NULL,
	"account_name" text,
	"account_code" text,
	"tax_lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"differs_from_receipt" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "items_receiptId_unique" UNIQUE("receipt_id"),
	CONSTRAINT "items_cardLineId_unique" UNIQUE("card_line_id")
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"filed_by_admin" boolean DEFAULT false NOT NULL,
	"refusal_reason" text,
	"overdue_notified" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"sealed_contact" text,
	"outcome" jsonb,
	"review_on" date
);
--> statement-breakpoint
CREATE TABLE "kept_exports" (
	"user_id" uuid NOT NULL,
	"export_id" uuid NOT NULL,
	CONSTRAINT "kept_exports_user_id_export_id_pk" PRIMARY KEY("user_id","export_id")
);
--> statement-breakpoint
CREATE TABLE "legal_holds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"receipt_id" uuid,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "paper_disposals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"box_code" text,
	"batch_id" uuid,
	"date" date NOT NULL,
	"amount_yen" integer
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"claim_id" uuid,
	"receipt_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"sealed" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credentialId_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"account_code" text NOT NULL,
	"tax_rate" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"invoice_reg_no" text,
	"retention_years" integer DEFAULT 10 NOT NULL,
	"fiscal_year_end_month" integer DEFAULT 3 NOT NULL,
	"mailbox" text DEFAULT '' NOT NULL,
	"credit_account_name" text DEFAULT '未払金' NOT NULL,
	"credit_account_code" text DEFAULT '305' NOT NULL,
	"default_approver_id" uuid,
	"second_approver_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid,
	"auth_subject" uuid DEFAULT gen_random_uuid(),
	"display_name" text NOT NULL,
	"email" text,
	"role" text NOT NULL,
	"approver_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"language" text DEFAULT 'ja' NOT NULL,
	"alerts_by_mail" boolean DEFAULT true NOT NULL,
	"alerts_on_device" boolean DEFAULT true NOT NULL,
	"erased_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "only_operators_lack_a_company" CHECK (("users"."role" = 'operator') = ("users"."company_id" is null))
);
--> statement-breakpoint
CREATE TABLE "request_counts" (
	"minute" integer NOT NULL,
	"caller" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "request_counts_minute_caller_pk" PRIMARY KEY("minute","caller")
);
--> statement-breakpoint
CREATE TABLE "receipt_images" (
	"receipt_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"company_id" uuid NOT NULL,
	"key" text NOT NULL,
	"sha256" text NOT NULL,
	"media_type" text NOT NULL,
	"page_count" integer NOT NULL,
	"stored_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "receipt_images_receipt_id_version_pk" PRIMARY KEY("receipt_id","version")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"image_version" integer,
	"provisional" jsonb,
	"reading" text DEFAULT 'pending' NOT NULL,
	"proposal" jsonb,
	"requested" jsonb,
	"date" date,
	"amount_yen" integer,
	"payee" text,
	"tax_rate" integer,
	"tax_lines" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"payee_reg_no" text,
	"payee_phone" text,
	"digitized_at" timestamp (3) with time zone,
	"accepted" jsonb,
	"listed_on" date NOT NULL,
	"best_amount_yen" integer,
	"payee_key" text,
	"correction_reason" text,
	"declined_reason" text,
	"returned_reason" text,
	"queued_at" timestamp (3) with time zone,
	"leased_by" uuid,
	"leased_until" timestamp (3) with time zone,
	"claim_id" uuid,
	"ever_submitted" boolean DEFAULT false NOT NULL,
	"restricted" boolean DEFAULT false NOT NULL,
	"original_status" text DEFAULT 'none' NOT NULL,
	"mismatch_note" text,
	"mismatch_accepted_reason" text,
	"batch_id" uuid,
	"box_code" text,
	"stored_at" date,
	"retain_until" date,
	"evidence_until" date
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_heads" ADD CONSTRAINT "audit_heads_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_accounts" ADD CONSTRAINT "bank_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_accounts" ADD CONSTRAINT "bank_accounts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_claims" ADD CONSTRAINT "export_claims_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_claims" ADD CONSTRAINT "export_claims_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_claims" ADD CONSTRAINT "export_claims_export_id_export_jobs_id_fk" FOREIGN KEY ("export_id") REFERENCES "public"."export_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_jobs" ADD CONSTRAINT "export_jobs_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mail_batches" ADD CONSTRAINT "mail_batches_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verifications" ADD CONSTRAINT "verifications_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_consents" ADD CONSTRAINT "card_consents_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_consents" ADD CONSTRAINT "card_consents_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_lines" ADD CONSTRAINT "card_lines_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_lines" ADD CONSTRAINT "card_lines_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_lines" ADD CONSTRAINT "card_lines_source_id_card_sources_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."card_sources"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_lines" ADD CONSTRAINT "card_lines_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_sources" ADD CONSTRAINT "card_sources_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_sources" ADD CONSTRAINT "card_sources_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_waiting_for_users_id_fk" FOREIGN KEY ("waiting_for") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_exports" ADD CONSTRAINT "kept_exports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kept_exports" ADD CONSTRAINT "kept_exports_export_id_export_jobs_id_fk" FOREIGN KEY ("export_id") REFERENCES "public"."export_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legal_holds" ADD CONSTRAINT "legal_holds_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legal_holds" ADD CONSTRAINT "legal_holds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legal_holds" ADD CONSTRAINT "legal_holds_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paper_disposals" ADD CONSTRAINT "paper_disposals_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paper_disposals" ADD CONSTRAINT "paper_disposals_batch_id_mail_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."mail_batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_default_approver_id_users_id_fk" FOREIGN KEY ("default_approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "companies" ADD CONSTRAINT "companies_second_approver_id_users_id_fk" FOREIGN KEY ("second_approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_images" ADD CONSTRAINT "receipt_images_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_images" ADD CONSTRAINT "receipt_images_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_entity_id_index" ON "audit_entries" USING btree ("entity_id");--> statement-breakpoint
CREATE INDEX "audit_values_owner_id_entry_id_index" ON "audit_values" USING btree ("owner_id","entry_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_user_id_created_at_index" ON "sign_in_codes" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "export_claims_export_id_last_row_index" ON "export_claims" USING btree ("export_id","last_row");--> statement-breakpoint
CREATE INDEX "export_jobs_company_id_created_at_id_index" ON "export_jobs" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "card_lines_unmatched" ON "card_lines" USING btree ("owner_id","dismissed","date","id") WHERE "card_lines"."item_id" is null;--> statement-breakpoint
CREATE INDEX "card_lines_stale" ON "card_lines" USING btree ("source_id","date") WHERE "card_lines"."id_is_stale";--> statement-breakpoint
CREATE INDEX "card_sources_owner_id_index" ON "card_sources" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "claims_owner_id_created_at_id_index" ON "claims" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_owner_id_status_created_at_id_index" ON "claims" USING btree ("owner_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_waiting_for_submitted_at_id_index" ON "claims" USING btree ("waiting_for","submitted_at","id");--> statement-breakpoint
CREATE INDEX "claims_approved" ON "claims" USING btree ("company_id","period_to") WHERE claims.status = 'approved';--> statement-breakpoint
CREATE INDEX "claims_owed" ON "claims" USING btree ("company_id","owner_id") WHERE claims.status = 'exported' and claims.paid_on is null and claims.reimburse_yen > 0;--> statement-breakpoint
CREATE INDEX "claims_waiting" ON "claims" USING btree ("company_id") WHERE "claims"."waiting_for" is not null;--> statement-breakpoint
CREATE INDEX "decisions_claim_id_index" ON "decisions" USING btree ("claim_id");--> statement-breakpoint
CREATE INDEX "items_claim_id_index" ON "items" USING btree ("claim_id");--> statement-breakpoint
CREATE INDEX "items_owner_id_id_index" ON "items" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "items_unclaimed" ON "items" USING btree ("owner_id","date") WHERE "items"."claim_id" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "deletion_requests_one_open" ON "deletion_requests" USING btree ("user_id") WHERE "deletion_requests"."state" = 'open';--> statement-breakpoint
CREATE INDEX "deletion_requests_user_id_created_at_index" ON "deletion_requests" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "deletion_requests_company_id_created_at_id_index" ON "deletion_requests" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "deletion_requests_review_on_index" ON "deletion_requests" USING btree ("review_on");--> statement-breakpoint
CREATE INDEX "legal_holds_user_id_receipt_id_index" ON "legal_holds" USING btree ("user_id","receipt_id");--> statement-breakpoint
CREATE INDEX "legal_holds_receipt_id_index" ON "legal_holds" USING btree ("receipt_id");--> statement-breakpoint
CREATE INDEX "legal_holds_company_id_created_at_id_index" ON "legal_holds" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "paper_disposals_company_id_date_id_index" ON "paper_disposals" USING btree ("company_id","date","id");--> statement-breakpoint
CREATE INDEX "paper_disposals_date_id_index" ON "paper_disposals" USING btree ("date","id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_claim_id_index" ON "notifications" USING btree ("claim_id");--> statement-breakpoint
CREATE INDEX "notifications_receipt_id_index" ON "notifications" USING btree ("receipt_id");--> statement-breakpoint
CREATE INDEX "passkeys_user_id_index" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "categories_company_id_index" ON "categories" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "users_company_id_role_index" ON "users" USING btree ("company_id","role");--> statement-breakpoint
CREATE INDEX "users_company_id_email_index" ON "users" USING btree ("company_id","email");--> statement-breakpoint
CREATE INDEX "users_approver_id_index" ON "users" USING btree ("approver_id");--> statement-breakpoint
CREATE INDEX "receipt_images_company_id_sha256_index" ON "receipt_images" USING btree ("company_id","sha256");--> statement-breakpoint
CREATE INDEX "receipts_owner_id_captured_at_id_index" ON "receipts" USING btree ("owner_id","captured_at","id");--> statement-breakpoint
CREATE INDEX "receipts_owner_id_listed_on_captured_at_id_index" ON "receipts" USING btree ("owner_id","listed_on","captured_at","id");--> statement-breakpoint
CREATE INDEX "receipts_waiting" ON "receipts" USING btree ("owner_id","listed_on","captured_at","id") WHERE receipts.status in ('uploading', 'digitizing') and receipts.returned_reason is null;--> statement-breakpoint
CREATE INDEX "receipts_retake" ON "receipts" USING btree ("owner_id","listed_on","captured_at","id") WHERE receipts.returned_reason is not null;--> statement-breakpoint
CREATE INDEX "receipts_unposted" ON "receipts" USING btree ("owner_id","listed_on","captured_at","id") WHERE receipts.original_status = 'none' and receipts.kind = 'paper';--> statement-breakpoint
CREATE INDEX "receipts_unclaimed" ON "receipts" USING btree ("owner_id","listed_on","captured_at","id") WHERE receipts.claim_id is null and receipts.status <> 'uploading';--> statement-breakpoint
CREATE INDEX "receipts_operator_queue" ON "receipts" USING btree ("queued_at","id") WHERE receipts.status in ('digitizing', 'correction') and receipts.returned_reason is null;--> statement-breakpoint
CREATE INDEX "receipts_digitized_at_index" ON "receipts" USING btree ("digitized_at");--> statement-breakpoint
CREATE INDEX "receipts_by_day" ON "receipts" USING btree ("company_id","listed_on","id");--> statement-breakpoint
CREATE INDEX "receipts_by_values" ON "receipts" USING btree ("company_id","listed_on","best_amount_yen");--> statement-breakpoint
CREATE INDEX "receipts_by_amount" ON "receipts" USING btree ("company_id","best_amount_yen","listed_on","id");--> statement-breakpoint
CREATE INDEX "receipts_by_payee_characters" ON "receipts" USING gin (string_to_array(payee_key, null));--> statement-breakpoint
CREATE INDEX "receipts_by_original" ON "receipts" USING btree ("company_id","kind","original_status","created_at","id");--> statement-breakpoint
CREATE INDEX "receipts_awaiting_paper" ON "receipts" USING btree ("company_id","created_at","id") WHERE receipts.original_status in ('none', 'posted') and receipts.kind = 'paper';--> statement-breakpoint
CREATE INDEX "receipts_batch_id_index" ON "receipts" USING btree ("batch_id");--> statement-breakpoint
CREATE INDEX "receipts_company_id_payee_key_digitized_at_index" ON "receipts" USING btree ("company_id","payee_key","digitized_at");--> statement-breakpoint
CREATE INDEX "receipts_company_id_payee_reg_no_digitized_at_index" ON "receipts" USING btree ("company_id","payee_reg_no","digitized_at");--> statement-breakpoint
CREATE INDEX "receipts_company_id_payee_phone_digitized_at_index" ON "receipts" USING btree ("company_id","payee_phone","digitized_at");