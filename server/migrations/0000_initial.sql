CREATE TABLE "account_purchases" (
	"user_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	CONSTRAINT "account_purchases_user_id_purchase_id_pk" PRIMARY KEY("user_id","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"installation_id" uuid,
	"usage_counter_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email"),
	CONSTRAINT "accounts_installation_id_unique" UNIQUE("installation_id"),
	CONSTRAINT "accounts_usage_counter_id_unique" UNIQUE("usage_counter_id"),
	CONSTRAINT "accounts_single_identity" CHECK (num_nonnulls("accounts"."email", "accounts"."installation_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "coach_tips" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "coach_tips_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"session_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"cue_id" text NOT NULL,
	"text" varchar(120) NOT NULL,
	"spoken_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coaching_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"ended_at" timestamp with time zone,
	"scene_type" text,
	"tips_given" integer DEFAULT 0 NOT NULL,
	"state" text DEFAULT 'active' NOT NULL,
	"end_reason" text,
	"has_analysis_failure" boolean DEFAULT false NOT NULL,
	"is_refunded" boolean DEFAULT false NOT NULL,
	"charged_counter_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"secret_hash" text NOT NULL,
	"usage_counter_id" uuid NOT NULL,
	CONSTRAINT "installations_secret_hash_unique" UNIQUE("secret_hash"),
	CONSTRAINT "installations_usage_counter_id_unique" UNIQUE("usage_counter_id")
);
--> statement-breakpoint
CREATE TABLE "purchase_transactions" (
	"platform" text NOT NULL,
	"transaction_id" text NOT NULL,
	"purchase_id" uuid NOT NULL,
	CONSTRAINT "purchase_transactions_platform_transaction_id_pk" PRIMARY KEY("platform","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"platform" text NOT NULL,
	"current_transaction_id" text NOT NULL,
	"product_id" text NOT NULL,
	"is_trial" boolean NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"next_check_at" timestamp with time zone,
	"usage_counter_id" uuid NOT NULL,
	CONSTRAINT "purchases_usage_counter_id_unique" UNIQUE("usage_counter_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"attempt_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "support_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"body" text NOT NULL,
	"reply_email" text NOT NULL,
	"tier" text NOT NULL,
	"attachment_bytes" "bytea",
	"attachment_file_name" text,
	"sent_at" timestamp with time zone NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"anchor_at" timestamp with time zone NOT NULL,
	"period_start_at" timestamp with time zone NOT NULL,
	"used_count" integer DEFAULT 0 NOT NULL,
	"unverified_refund_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "account_purchases" ADD CONSTRAINT "account_purchases_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_purchases" ADD CONSTRAINT "account_purchases_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_installation_id_installations_id_fk" FOREIGN KEY ("installation_id") REFERENCES "public"."installations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_usage_counter_id_usage_counters_id_fk" FOREIGN KEY ("usage_counter_id") REFERENCES "public"."usage_counters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_tips" ADD CONSTRAINT "coach_tips_session_id_coaching_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."coaching_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coaching_sessions" ADD CONSTRAINT "coaching_sessions_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installations" ADD CONSTRAINT "installations_usage_counter_id_usage_counters_id_fk" FOREIGN KEY ("usage_counter_id") REFERENCES "public"."usage_counters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_transactions" ADD CONSTRAINT "purchase_transactions_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_usage_counter_id_usage_counters_id_fk" FOREIGN KEY ("usage_counter_id") REFERENCES "public"."usage_counters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "support_messages" ADD CONSTRAINT "support_messages_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "coach_tips_session_id_index" ON "coach_tips" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "coaching_sessions_user_id_index" ON "coaching_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "coaching_sessions_active_user_id_index" ON "coaching_sessions" USING btree ("user_id") WHERE "coaching_sessions"."state" = 'active';--> statement-breakpoint
CREATE INDEX "purchases_next_check_at_index" ON "purchases" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "support_messages_user_id_index" ON "support_messages" USING btree ("user_id");