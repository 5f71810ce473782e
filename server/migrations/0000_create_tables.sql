CREATE TYPE "public"."transferable_kind" AS ENUM('key', 'subscription');--> statement-breakpoint
CREATE TABLE "key_grants" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "key_grants_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"key_hash" text NOT NULL,
	"key_ending" text NOT NULL,
	"duration_days" integer NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"normalized_note" text DEFAULT '' NOT NULL,
	"issued_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"device_id" uuid,
	"activated_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "key_grants_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "purchase_records" (
	"purchase_token" text PRIMARY KEY NOT NULL,
	"product_id" text NOT NULL,
	"device_id" uuid NOT NULL,
	"expiry_time" timestamp (3) with time zone NOT NULL,
	"is_acknowledged" boolean NOT NULL,
	"is_finally_expired" boolean DEFAULT false NOT NULL,
	"linked_purchase_token" text,
	"superseded_at" timestamp (3) with time zone,
	"checked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "trial_claims" (
	"phone" text PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trial_claims_device_id_unique" UNIQUE("device_id")
);
--> statement-breakpoint
CREATE TABLE "unbound_grants" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "unbound_grants_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"device_id" uuid NOT NULL,
	"kind" "transferable_kind" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"unbound_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "key_grants_device_id_index" ON "key_grants" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "key_grants_key_ending_index" ON "key_grants" USING btree ("key_ending");--> statement-breakpoint
CREATE INDEX "purchase_records_device_id_index" ON "purchase_records" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "purchase_records_linked_purchase_token_index" ON "purchase_records" USING btree ("linked_purchase_token");--> statement-breakpoint
CREATE INDEX "unbound_grants_device_id_index" ON "unbound_grants" USING btree ("device_id");