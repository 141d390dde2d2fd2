CREATE TABLE "payee_names" (
	"company_id" uuid NOT NULL,
	"payee_key" text NOT NULL,
	"receipt_id" uuid NOT NULL,
	CONSTRAINT "payee_names_company_id_payee_key_pk" PRIMARY KEY("company_id","payee_key")
);
--> statement-breakpoint
DROP INDEX "receipts_by_amount";--> statement-breakpoint
DROP INDEX "receipts_by_payee_characters";--> statement-breakpoint
ALTER TABLE "payee_names" ADD CONSTRAINT "payee_names_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "payee_names_by_characters" ON "payee_names" USING gin (string_to_array(payee_key, null));--> statement-breakpoint
CREATE INDEX "receipts_search_amount" ON "receipts" USING btree ("company_id","best_amount_yen","listed_on","id","payee_key") WHERE receipts.image_version is not null;--> statement-breakpoint
CREATE INDEX "receipts_search_payee" ON "receipts" USING btree ("company_id","payee_key","listed_on","id","best_amount_yen") WHERE receipts.image_version is not null;--> statement-breakpoint
INSERT INTO payee_names (company_id, payee_key, receipt_id)
  SELECT DISTINCT ON (company_id, payee_key) company_id, payee_key, id FROM receipts WHERE payee_key IS NOT NULL;
--> statement-breakpoint
CREATE FUNCTION list_payee_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND OLD.payee_key IS NOT DISTINCT FROM NEW.payee_key THEN
    RETURN NULL;
  END IF;
  IF OLD.payee_key IS NOT NULL THEN
    DELETE FROM payee_names WHERE company_id = OLD.company_id AND payee_key = OLD.payee_key AND receipt_id = OLD.id;
    IF FOUND THEN
      INSERT INTO payee_names (company_id, payee_key, receipt_id)
        SELECT company_id, payee_key, id FROM receipts
        WHERE company_id = OLD.company_id AND payee_key = OLD.payee_key
        ORDER BY digitized_at LIMIT 1;
    END IF;
  END IF;
  IF NEW.payee_key IS NOT NULL THEN
    INSERT INTO payee_names (company_id, payee_key, receipt_id) VALUES (NEW.company_id, NEW.payee_key, NEW.id)
      ON CONFLICT DO NOTHING;
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER payee_listed AFTER INSERT OR DELETE OR UPDATE OF payee_key ON receipts
  FOR EACH ROW EXECUTE FUNCTION list_payee_name();
