CREATE TABLE "device_purchases" (
	"device_id" uuid NOT NULL,
	"purchase_id" uuid NOT NULL,
	"withdrawn_at" timestamp with time zone,
	CONSTRAINT "device_purchases_device_id_purchase_id_pk" PRIMARY KEY("device_id","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "revoked_tokens" (
	"user_id" uuid NOT NULL,
	"token_family_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "revoked_tokens_user_id_token_family_id_pk" PRIMARY KEY("user_id","token_family_id")
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_email_hash_code_hash_pk" PRIMARY KEY("email_hash","code_hash");--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "scheduled_product_id" text;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "requester_hash" text;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "is_unconfirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "failed_requester_hashes" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "device_purchases" ADD CONSTRAINT "device_purchases_purchase_id_purchases_id_fk" FOREIGN KEY ("purchase_id") REFERENCES "public"."purchases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revoked_tokens" ADD CONSTRAINT "revoked_tokens_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "account_purchases_purchase_id_index" ON "account_purchases" USING btree ("purchase_id");--> statement-breakpoint
CREATE INDEX "coaching_sessions_started_at_index" ON "coaching_sessions" USING btree ("started_at");--> statement-breakpoint
CREATE INDEX "support_messages_reply_email_index" ON "support_messages" USING btree ("reply_email");--> statement-breakpoint
DELETE FROM "sign_in_codes" WHERE "attempt_count" >= 5;--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "attempt_count";--> statement-breakpoint
-- An anonymous account's purchases become those of its installation.
WITH "anonymous_links" AS (
	DELETE FROM "account_purchases" USING "accounts"
	WHERE "accounts"."id" = "user_id" AND "installation_id" IS NOT NULL
	RETURNING "installation_id", "purchase_id"
)
INSERT INTO "device_purchases" ("device_id", "purchase_id") SELECT * FROM "anonymous_links";
