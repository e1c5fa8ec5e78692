CREATE TABLE "access_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"used_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"ran_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"issued_by_member_id" uuid,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "password_resets_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"push_token" text,
	"push_platform" text,
	"refreshed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempts" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"password_hash" text,
	"language" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "users_email" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "assistant_messages" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"role" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "assistant_messages_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "assistant_messages_in_order" UNIQUE("business_id","member_id","position")
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer NOT NULL,
	"timezone" text NOT NULL,
	"company_code" text NOT NULL,
	"is_demo" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"edited_by" uuid,
	CONSTRAINT "businesses_company_code" UNIQUE("company_code")
);
--> statement-breakpoint
CREATE TABLE "checklist_runs" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"items" jsonb NOT NULL,
	"template_id" uuid NOT NULL,
	"shift_id" uuid,
	"date" date NOT NULL,
	"member_id" uuid,
	"results" jsonb NOT NULL,
	"completed_at" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "checklist_runs_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "checklist_templates" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"items" jsonb NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"edited_by" uuid,
	CONSTRAINT "checklist_templates_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"edited_by" uuid,
	CONSTRAINT "events_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "handled_edits" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"sender_id" uuid NOT NULL,
	"endpoint" text NOT NULL,
	"answer" text,
	"conflict" text,
	"changed" text[] NOT NULL,
	"made_at" timestamp(3) with time zone NOT NULL,
	"handled_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "handled_edits_key" PRIMARY KEY("business_id","id","sender_id","endpoint")
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"member_id" uuid,
	"issued_by" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"used_by" uuid,
	CONSTRAINT "invites_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "invites_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "areas" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"edited_by" uuid,
	CONSTRAINT "areas_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"min_quantity" numeric(18, 3) NOT NULL,
	"target_quantity" numeric(18, 3),
	"pack_size" numeric(18, 3),
	"pack_unit" text NOT NULL,
	"pack_price_cents" integer,
	"barcode" text,
	"supplier_id" uuid,
	"archived" boolean NOT NULL,
	"opening_quantity" numeric(18, 3) NOT NULL,
	"quantity" numeric(18, 3) NOT NULL,
	"needs_count" boolean NOT NULL,
	"counted_at" timestamp(3) with time zone,
	"moved_at" timestamp(3) with time zone,
	"low" boolean NOT NULL,
	"daily_use" double precision,
	"runs_out_at" timestamp(3) with time zone,
	"warned_for" date,
	"changed_in" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"edited_by" uuid,
	CONSTRAINT "items_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "placements" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"area_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "placements_business_id_item_id_area_id_pk" PRIMARY KEY("business_id","item_id","area_id")
);
--> statement-breakpoint
CREATE TABLE "kiosks" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"device_id" text NOT NULL,
	"label" text NOT NULL,
	"token_hash" text NOT NULL,
	"enabled_by" uuid NOT NULL,
	"enabled_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "kiosks_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "kiosks_token" UNIQUE("token_hash"),
	CONSTRAINT "kiosks_one_per_device" UNIQUE("business_id","device_id")
);
--> statement-breakpoint
CREATE TABLE "pin_locks" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"wrong_pins" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp(3) with time zone,
	CONSTRAINT "pin_locks_business_id_member_id_pk" PRIMARY KEY("business_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"email" text,
	"phone" text,
	"personnel_number" text,
	"role" text NOT NULL,
	"permissions" text[] NOT NULL,
	"status" text NOT NULL,
	"anonymised" boolean DEFAULT false NOT NULL,
	"pin_hash" text,
	"questionnaire" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"muted_topics" text[] DEFAULT '{}' NOT NULL,
	"joined_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"edited_by" uuid,
	CONSTRAINT "members_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "members_user" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "counted_parts" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"area_id" uuid,
	"amount" numeric(18, 3) NOT NULL,
	"expected" numeric(18, 3) NOT NULL,
	"counted_at" timestamp(3) with time zone NOT NULL,
	"member_id" uuid,
	CONSTRAINT "counted_parts_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "counted_parts_place" UNIQUE NULLS NOT DISTINCT("business_id","item_id","area_id")
);
--> statement-breakpoint
CREATE TABLE "movements" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" numeric(18, 3) NOT NULL,
	"reason" text,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"stamped_at" timestamp(3) with time zone,
	"member_id" uuid,
	"stocktake_id" uuid,
	"undone_at" timestamp(3) with time zone,
	"expected" numeric(18, 3) NOT NULL,
	"quantity" numeric(18, 3) NOT NULL,
	"needs_count" boolean NOT NULL,
	"counted_at" timestamp(3) with time zone,
	CONSTRAINT "movements_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "stocktakes" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"finished_at" timestamp(3) with time zone NOT NULL,
	"member_id" uuid,
	CONSTRAINT "stocktakes_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"read_at" timestamp(3) with time zone,
	CONSTRAINT "notifications_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"item_id" uuid,
	"text" text,
	"amount" numeric(18, 3) NOT NULL,
	"outstanding" numeric(18, 3) NOT NULL,
	CONSTRAINT "order_lines_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"supplier_id" uuid,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"delivered_at" timestamp(3) with time zone,
	CONSTRAINT "orders_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"half_day" boolean DEFAULT false NOT NULL,
	"comment" text DEFAULT '' NOT NULL,
	"has_sick_note" boolean DEFAULT false NOT NULL,
	"status" text NOT NULL,
	"reply" text DEFAULT '' NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"edited_by" uuid,
	CONSTRAINT "requests_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "requests_dates" CHECK ("to" >= "from" and (not half_day or "to" = "from"))
);
--> statement-breakpoint
CREATE TABLE "sick_notes" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"mime_type" text NOT NULL,
	"extension" text NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "sick_notes_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"start" timestamp(3) with time zone NOT NULL,
	"end" timestamp(3) with time zone NOT NULL,
	"break_min" integer NOT NULL,
	"role_label" text NOT NULL,
	"note" text NOT NULL,
	"template_ids" uuid[] NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"edited_by" uuid,
	CONSTRAINT "shifts_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "shifts_length" CHECK ("end" > start and "end" - start <= interval '16 hours')
);
--> statement-breakpoint
CREATE TABLE "shopping_lines" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"item_id" uuid,
	"text" text,
	"amount" numeric(18, 3) NOT NULL,
	"supplier_id" uuid,
	"ticked_at" timestamp(3) with time zone,
	"tick_changed_at" timestamp(3) with time zone,
	"reported_by" uuid,
	"closed_at" timestamp(3) with time zone,
	"outcome" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"edited_by" uuid,
	CONSTRAINT "shopping_lines_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "shopping_lines_item_or_text" CHECK (num_nonnulls("shopping_lines"."item_id", "shopping_lines"."text") = 1)
);
--> statement-breakpoint
CREATE TABLE "suppliers" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"contact" text NOT NULL,
	"customer_number" text NOT NULL,
	"delivery_days" integer[] NOT NULL,
	"language" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"edited_by" uuid,
	CONSTRAINT "suppliers_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "corrections" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"entry_id" uuid,
	"before" jsonb,
	"clock_in" timestamp(3) with time zone NOT NULL,
	"clock_out" timestamp(3) with time zone,
	"break_min" integer,
	"reason" text NOT NULL,
	"status" text NOT NULL,
	"reply" text DEFAULT '' NOT NULL,
	"decided_by" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "corrections_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "entry_changes" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"action" text NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	"by_member_id" uuid,
	"note" text DEFAULT '' NOT NULL,
	"before" jsonb,
	"after" jsonb NOT NULL,
	CONSTRAINT "entry_changes_business_id_id_pk" PRIMARY KEY("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "time_entries" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"clock_in" timestamp(3) with time zone NOT NULL,
	"clock_out" timestamp(3) with time zone,
	"break_min" integer DEFAULT 0 NOT NULL,
	"break_started_at" timestamp(3) with time zone,
	"status" text NOT NULL,
	"source" text NOT NULL,
	"out_source" text,
	"edit_note" text DEFAULT '' NOT NULL,
	"flag" text,
	"self_reported" boolean DEFAULT false NOT NULL,
	"mocked" boolean DEFAULT false NOT NULL,
	"in_lat" double precision,
	"in_lng" double precision,
	"in_accuracy_m" double precision,
	"in_distance_m" integer,
	"in_fence" jsonb,
	"out_lat" double precision,
	"out_lng" double precision,
	"out_accuracy_m" double precision,
	"out_distance_m" integer,
	"out_fence" jsonb,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"edited_at" timestamp(3) with time zone,
	"edited_by" uuid,
	CONSTRAINT "time_entries_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "time_entries_open_has_no_end" CHECK (status = 'voided' or (status = 'open') = (clock_out is null)),
	CONSTRAINT "time_entries_ends_after_start" CHECK (clock_out >= clock_in),
	CONSTRAINT "time_entries_break" CHECK (break_min >= 0 and (break_started_at is null or status = 'open'))
);
--> statement-breakpoint
CREATE TABLE "wages" (
	"business_id" uuid DEFAULT nullif(current_setting('app.business_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"valid_from" date NOT NULL,
	"hourly_wage_cents" integer NOT NULL,
	CONSTRAINT "wages_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "wages_one_per_day" UNIQUE("business_id","member_id","valid_from"),
	CONSTRAINT "wages_not_negative" CHECK (hourly_wage_cents >= 0)
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD CONSTRAINT "assistant_messages_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_messages" ADD CONSTRAINT "assistant_messages_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_runs" ADD CONSTRAINT "checklist_runs_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_runs" ADD CONSTRAINT "checklist_runs_template_id_fk" FOREIGN KEY ("business_id","template_id") REFERENCES "public"."checklist_templates"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_runs" ADD CONSTRAINT "checklist_runs_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_templates" ADD CONSTRAINT "checklist_templates_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handled_edits" ADD CONSTRAINT "handled_edits_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "areas" ADD CONSTRAINT "areas_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_supplier_id_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "placements" ADD CONSTRAINT "placements_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "placements" ADD CONSTRAINT "placements_item_id_fk" FOREIGN KEY ("business_id","item_id") REFERENCES "public"."items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "placements" ADD CONSTRAINT "placements_area_id_fk" FOREIGN KEY ("business_id","area_id") REFERENCES "public"."areas"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "kiosks" ADD CONSTRAINT "kiosks_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_locks" ADD CONSTRAINT "pin_locks_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pin_locks" ADD CONSTRAINT "pin_locks_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counted_parts" ADD CONSTRAINT "counted_parts_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counted_parts" ADD CONSTRAINT "counted_parts_item_id_fk" FOREIGN KEY ("business_id","item_id") REFERENCES "public"."items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counted_parts" ADD CONSTRAINT "counted_parts_area_id_fk" FOREIGN KEY ("business_id","area_id") REFERENCES "public"."areas"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counted_parts" ADD CONSTRAINT "counted_parts_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movements" ADD CONSTRAINT "movements_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movements" ADD CONSTRAINT "movements_item_id_fk" FOREIGN KEY ("business_id","item_id") REFERENCES "public"."items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movements" ADD CONSTRAINT "movements_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movements" ADD CONSTRAINT "movements_stocktake_id_fk" FOREIGN KEY ("business_id","stocktake_id") REFERENCES "public"."stocktakes"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocktakes" ADD CONSTRAINT "stocktakes_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stocktakes" ADD CONSTRAINT "stocktakes_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_id_fk" FOREIGN KEY ("business_id","recipient_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_fk" FOREIGN KEY ("business_id","order_id") REFERENCES "public"."orders"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_item_id_fk" FOREIGN KEY ("business_id","item_id") REFERENCES "public"."items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_supplier_id_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sick_notes" ADD CONSTRAINT "sick_notes_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sick_notes" ADD CONSTRAINT "sick_notes_id_fk" FOREIGN KEY ("business_id","id") REFERENCES "public"."requests"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_lines" ADD CONSTRAINT "shopping_lines_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_lines" ADD CONSTRAINT "shopping_lines_item_id_fk" FOREIGN KEY ("business_id","item_id") REFERENCES "public"."items"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_lines" ADD CONSTRAINT "shopping_lines_supplier_id_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_lines" ADD CONSTRAINT "shopping_lines_reported_by_fk" FOREIGN KEY ("business_id","reported_by") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suppliers" ADD CONSTRAINT "suppliers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_entry_id_fk" FOREIGN KEY ("business_id","entry_id") REFERENCES "public"."time_entries"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_changes" ADD CONSTRAINT "entry_changes_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_changes" ADD CONSTRAINT "entry_changes_entry_id_fk" FOREIGN KEY ("business_id","entry_id") REFERENCES "public"."time_entries"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wages" ADD CONSTRAINT "wages_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wages" ADD CONSTRAINT "wages_member_id_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "checklist_runs_by_date" ON "checklist_runs" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "events_by_date" ON "events" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "handled_edits_by_age" ON "handled_edits" USING btree ("handled_at");--> statement-breakpoint
CREATE INDEX "items_changed" ON "items" USING btree ("changed_in","business_id");--> statement-breakpoint
CREATE INDEX "items_low" ON "items" USING btree ("business_id") WHERE "items"."low";--> statement-breakpoint
CREATE INDEX "placements_shelf" ON "placements" USING btree ("area_id","business_id");--> statement-breakpoint
CREATE INDEX "movements_ledger" ON "movements" USING btree ("business_id","item_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "movements_forecast" ON "movements" USING btree ("business_id","item_id","occurred_at") WHERE "movements"."kind" in ('count', 'receive');--> statement-breakpoint
CREATE INDEX "movements_stocktake" ON "movements" USING btree ("business_id","stocktake_id") WHERE "movements"."stocktake_id" is not null;--> statement-breakpoint
CREATE INDEX "stocktakes_finished" ON "stocktakes" USING btree ("business_id","finished_at");--> statement-breakpoint
CREATE INDEX "notifications_by_recipient" ON "notifications" USING btree ("business_id","recipient_id","created_at");--> statement-breakpoint
CREATE INDEX "order_lines_order" ON "order_lines" USING btree ("business_id","order_id");--> statement-breakpoint
CREATE INDEX "order_lines_coming" ON "order_lines" USING btree ("business_id","item_id") WHERE "order_lines"."outstanding" > 0;--> statement-breakpoint
CREATE INDEX "requests_by_end" ON "requests" USING btree ("business_id","to");--> statement-breakpoint
CREATE INDEX "requests_pending" ON "requests" USING btree ("business_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "shifts_by_start" ON "shifts" USING btree ("business_id","start");--> statement-breakpoint
CREATE UNIQUE INDEX "shopping_lines_open" ON "shopping_lines" USING btree ("business_id","item_id") WHERE "shopping_lines"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "corrections_by_entry" ON "corrections" USING btree ("business_id","entry_id");--> statement-breakpoint
CREATE UNIQUE INDEX "corrections_one_pending" ON "corrections" USING btree ("business_id","entry_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "entry_changes_by_entry" ON "entry_changes" USING btree ("business_id","entry_id");--> statement-breakpoint
CREATE INDEX "time_entries_by_date" ON "time_entries" USING btree ("business_id","date") WHERE status <> 'voided';--> statement-breakpoint
CREATE INDEX "time_entries_by_member" ON "time_entries" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "time_entries_unconfirmed" ON "time_entries" USING btree ("business_id","date") WHERE status in ('open', 'closed', 'edited');--> statement-breakpoint
CREATE INDEX "time_entries_voided" ON "time_entries" USING btree ("business_id","date") WHERE status = 'voided';--> statement-breakpoint
CREATE INDEX "time_entries_with_coordinates" ON "time_entries" USING btree ("clock_in") WHERE in_lat is not null or out_lat is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "time_entries_one_open" ON "time_entries" USING btree ("business_id","member_id") WHERE status = 'open';