CREATE TABLE "alerts" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"recipient_id" uuid NOT NULL,
	"goal_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"level" text NOT NULL,
	"month" text NOT NULL,
	"total" numeric(24, 2) NOT NULL,
	"monthly_max" numeric(12, 2) NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "alerts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "alerts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "month_totals" (
	"company_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone NOT NULL,
	"total" numeric(24, 2) NOT NULL,
	CONSTRAINT "month_totals_company_id_category_id_pk" PRIMARY KEY("company_id","category_id")
);
--> statement-breakpoint
ALTER TABLE "month_totals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attempt_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"attempts" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "login_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_hash" text,
	"code_used_at" timestamp(3) with time zone,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_settings" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"signing_secret" text NOT NULL,
	"epoch" text NOT NULL,
	CONSTRAINT "server_settings_one_row" CHECK (id)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"name" text,
	"password_hash" text,
	"email_verified_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"company_id" uuid NOT NULL,
	"id" text NOT NULL,
	"seq" bigint NOT NULL,
	"plan" text NOT NULL,
	"amount" numeric(12, 2) NOT NULL,
	"currency" text NOT NULL,
	"status" text NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"issued_at" timestamp(3) with time zone NOT NULL,
	"paid_at" timestamp(3) with time zone,
	CONSTRAINT "invoices_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "invoices_id_unique" UNIQUE("id")
);
--> statement-breakpoint
ALTER TABLE "invoices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"business_type" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"scale_label" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"trial_ends_at" timestamp(3) with time zone NOT NULL,
	"paid_through" timestamp(3) with time zone,
	"canceled_at" timestamp(3) with time zone,
	"payment_failed_at" timestamp(3) with time zone,
	"plan" text,
	"last_seq" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "companies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "goals" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"category_id" uuid NOT NULL,
	"monthly_max" numeric(12, 2) NOT NULL,
	"active" boolean NOT NULL,
	"suspended_by" uuid,
	"last_alert_level" text DEFAULT 'none' NOT NULL,
	"alert_month" text,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "goals_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "goals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "item_barcodes" (
	"company_id" uuid NOT NULL,
	"key" text NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "item_barcodes_company_id_key_pk" PRIMARY KEY("company_id","key")
);
--> statement-breakpoint
ALTER TABLE "item_barcodes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "items" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"name" text NOT NULL,
	"sku" text,
	"sku_key" text,
	"barcodes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"category_id" uuid NOT NULL,
	"unit" text NOT NULL,
	"unit_cost" numeric(12, 2) NOT NULL,
	"sale_price" numeric(12, 2),
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "items_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "entries" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"list" text NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"color" text NOT NULL,
	"sort_order" integer NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"merged_into" uuid,
	"sector_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"usual_sector_id" uuid,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "entries_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "loss_versions" (
	"company_id" uuid NOT NULL,
	"loss_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"item_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"reason_id" uuid NOT NULL,
	"sector_id" uuid NOT NULL,
	"quantity" numeric(12, 3) NOT NULL,
	"unit" text NOT NULL,
	"unit_cost" numeric(12, 2) NOT NULL,
	"value" numeric(12, 2) NOT NULL,
	"note" text,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changed_by" uuid NOT NULL,
	"overruled" boolean NOT NULL,
	CONSTRAINT "loss_versions_company_id_loss_id_seq_pk" PRIMARY KEY("company_id","loss_id","seq")
);
--> statement-breakpoint
ALTER TABLE "loss_versions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "losses" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"item_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"reason_id" uuid NOT NULL,
	"sector_id" uuid NOT NULL,
	"quantity" numeric(12, 3) NOT NULL,
	"unit" text NOT NULL,
	"unit_cost" numeric(12, 2) NOT NULL,
	"value" numeric(12, 2) NOT NULL,
	"note" text,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted" boolean NOT NULL,
	"changed_by" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"stored_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "losses_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "losses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"user_id" uuid,
	"email" text,
	"name" text,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"invited_at" timestamp(3) with time zone NOT NULL,
	"invite_seed" text,
	"invite_expires_at" timestamp(3) with time zone,
	CONSTRAINT "members_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photos" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"loss_id" uuid NOT NULL,
	"storage_key" text NOT NULL,
	"content_type" text NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "photos_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "device_tokens_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "device_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_company_id_goal_id_goals_company_id_id_fk" FOREIGN KEY ("company_id","goal_id") REFERENCES "public"."goals"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_company_id_category_id_entries_company_id_id_fk" FOREIGN KEY ("company_id","category_id") REFERENCES "public"."entries"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "month_totals" ADD CONSTRAINT "month_totals_company_id_category_id_entries_company_id_id_fk" FOREIGN KEY ("company_id","category_id") REFERENCES "public"."entries"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_company_id_category_id_entries_company_id_id_fk" FOREIGN KEY ("company_id","category_id") REFERENCES "public"."entries"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_company_id_suspended_by_entries_company_id_id_fk" FOREIGN KEY ("company_id","suspended_by") REFERENCES "public"."entries"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_barcodes" ADD CONSTRAINT "item_barcodes_company_id_item_id_items_company_id_id_fk" FOREIGN KEY ("company_id","item_id") REFERENCES "public"."items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_company_id_category_id_entries_company_id_id_fk" FOREIGN KEY ("company_id","category_id") REFERENCES "public"."entries"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_company_id_merged_into_entries_company_id_id_fk" FOREIGN KEY ("company_id","merged_into") REFERENCES "public"."entries"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_company_id_usual_sector_id_entries_company_id_id_fk" FOREIGN KEY ("company_id","usual_sector_id") REFERENCES "public"."entries"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loss_versions" ADD CONSTRAINT "loss_versions_company_id_loss_id_losses_company_id_id_fk" FOREIGN KEY ("company_id","loss_id") REFERENCES "public"."losses"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "losses" ADD CONSTRAINT "losses_company_id_item_id_items_company_id_id_fk" FOREIGN KEY ("company_id","item_id") REFERENCES "public"."items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "losses" ADD CONSTRAINT "losses_company_id_category_id_entries_company_id_id_fk" FOREIGN KEY ("company_id","category_id") REFERENCES "public"."entries"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "losses" ADD CONSTRAINT "losses_company_id_reason_id_entries_company_id_id_fk" FOREIGN KEY ("company_id","reason_id") REFERENCES "public"."entries"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "losses" ADD CONSTRAINT "losses_company_id_sector_id_entries_company_id_id_fk" FOREIGN KEY ("company_id","sector_id") REFERENCES "public"."entries"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_company_id_loss_id_losses_company_id_id_fk" FOREIGN KEY ("company_id","loss_id") REFERENCES "public"."losses"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_feed" ON "alerts" USING btree ("company_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_once" ON "alerts" USING btree ("company_id","category_id","month","level","recipient_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_user" ON "refresh_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_current" ON "refresh_tokens" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "refresh_tokens_previous" ON "refresh_tokens" USING btree ("previous_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "goals_feed" ON "goals" USING btree ("company_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "goals_category" ON "goals" USING btree ("company_id","category_id") WHERE NOT deleted;--> statement-breakpoint
CREATE INDEX "item_barcodes_item" ON "item_barcodes" USING btree ("item_id","company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "items_feed" ON "items" USING btree ("company_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "items_sku" ON "items" USING btree ("sku_key","company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "entries_feed" ON "entries" USING btree ("company_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "entries_name" ON "entries" USING btree ("company_id","list","name_key");--> statement-breakpoint
CREATE UNIQUE INDEX "losses_feed" ON "losses" USING btree ("company_id","seq");--> statement-breakpoint
CREATE INDEX "losses_author" ON "losses" USING btree ("created_by","company_id","created_at");--> statement-breakpoint
CREATE INDEX "losses_category" ON "losses" USING btree ("category_id","company_id","occurred_at");--> statement-breakpoint
CREATE UNIQUE INDEX "members_feed" ON "members" USING btree ("company_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "members_user" ON "members" USING btree ("user_id","company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_email" ON "members" USING btree ("email","company_id");--> statement-breakpoint
CREATE INDEX "members_invite" ON "members" USING btree ("id");--> statement-breakpoint
CREATE UNIQUE INDEX "photos_feed" ON "photos" USING btree ("company_id","seq");--> statement-breakpoint
CREATE INDEX "photos_loss" ON "photos" USING btree ("loss_id","company_id");--> statement-breakpoint
CREATE UNIQUE INDEX "device_tokens_token" ON "device_tokens" USING btree ("company_id","token");--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "alerts" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "month_totals" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "invoices" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "companies" AS PERMISSIVE FOR ALL TO public USING (id = (SELECT app_company())) WITH CHECK (id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "goals" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "item_barcodes" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "items" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "entries" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "loss_versions" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "losses" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "members" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "photos" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));--> statement-breakpoint
CREATE POLICY "tenant_wall" ON "device_tokens" AS PERMISSIVE FOR ALL TO public USING (company_id = (SELECT app_company())) WITH CHECK (company_id = (SELECT app_company()));