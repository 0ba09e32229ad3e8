CREATE TYPE "public"."art_generation_state" AS ENUM('waiting', 'drawing', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."art_store" AS ENUM('apple', 'google', 'stand-in');--> statement-breakpoint
CREATE TYPE "public"."art_try_pot" AS ENUM('earned', 'bought');--> statement-breakpoint
CREATE TYPE "public"."art_try_reason" AS ENUM('purchase', 'cleanup', 'use', 'refund');--> statement-breakpoint
CREATE TYPE "public"."clip_state" AS ENUM('uploading', 'processing', 'published', 'withdrawn', 'removed');--> statement-breakpoint
CREATE TYPE "public"."entry_kind" AS ENUM('payment', 'repayment', 'repayment_failed', 'chargeback', 'chargeback_won', 'sale', 'refund', 'dispute', 'dispute_won', 'payout', 'payout_sent', 'payout_failed', 'payout_returned');--> statement-breakpoint
CREATE TYPE "public"."frame_art_style" AS ENUM('ukiyo-e', 'mid-century', 'pastel', 'minimal', 'duotone');--> statement-breakpoint
CREATE TYPE "public"."frame_look" AS ENUM('as-shot', 'mono', 'warm', 'cool', 'faded', 'punch');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"is_filmer" boolean DEFAULT false NOT NULL,
	"art_tries" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"email" text,
	"locale" text DEFAULT 'en' NOT NULL,
	"mail_about_clips" boolean DEFAULT true NOT NULL,
	"is_demo" boolean DEFAULT false NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "art_tries_not_negative" CHECK ("users"."art_tries" >= 0)
);
--> statement-breakpoint
CREATE TABLE "announced_batches" (
	"user_id" uuid NOT NULL,
	"batch" uuid NOT NULL,
	CONSTRAINT "announced_batches_user_id_batch_pk" PRIMARY KEY("user_id","batch")
);
--> statement-breakpoint
CREATE TABLE "spot_alerts" (
	"user_id" uuid NOT NULL,
	"spot_id" uuid NOT NULL,
	"min_wind_kt" integer,
	"max_wind_kt" integer,
	"wind_from" text[] NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "spot_alerts_user_id_spot_id_pk" PRIMARY KEY("user_id","spot_id")
);
--> statement-breakpoint
CREATE TABLE "art_generations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"clip_id" uuid NOT NULL,
	"frame_ms" integer NOT NULL,
	"crop" text NOT NULL,
	"style" "frame_art_style" NOT NULL,
	"lettering" text NOT NULL,
	"state" "art_generation_state" DEFAULT 'waiting' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "art_packs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"store" "art_store" NOT NULL,
	"transaction_id" text NOT NULL,
	"product_id" text NOT NULL,
	"tries" integer NOT NULL,
	"refunded" boolean NOT NULL,
	"as_of" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "art_packs_store_transactionId_unique" UNIQUE("store","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "art_try_ledger" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" "art_try_reason" NOT NULL,
	"pot" "art_try_pot" DEFAULT 'earned' NOT NULL,
	"generation_id" uuid,
	"pack_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "art_try_ledger_generationId_reason_unique" UNIQUE("generation_id","reason"),
	CONSTRAINT "art_try_delta_not_zero" CHECK ("art_try_ledger"."delta" <> 0)
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"grant" text,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"attempt_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cleanup_checks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"accepted" boolean NOT NULL,
	"reason" text NOT NULL,
	"day" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"filmer_id" uuid NOT NULL,
	"spot_id" uuid NOT NULL,
	"recorded_start" timestamp (3) with time zone NOT NULL,
	"recorded_end" timestamp (3) with time zone NOT NULL,
	"price_jpy" integer NOT NULL,
	"state" "clip_state" NOT NULL,
	"preview_key" text,
	"master_key" text,
	"thumb_key" text,
	"strip_key" text,
	"width" integer DEFAULT 0 NOT NULL,
	"height" integer DEFAULT 0 NOT NULL,
	"duration_s" real DEFAULT 0 NOT NULL,
	"fps" real DEFAULT 0 NOT NULL,
	"file_name" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"outing_id" uuid NOT NULL,
	"stack_id" uuid,
	"problem" text,
	"hold" text,
	"time_source" text DEFAULT 'filmer' NOT NULL,
	"file_time" jsonb,
	"fingerprint" text,
	"sha256" text,
	"original_received" boolean DEFAULT false NOT NULL,
	"copy_id" uuid,
	"copy_bytes" integer,
	"copy_received" boolean DEFAULT false NOT NULL,
	"copy_failed" boolean DEFAULT false NOT NULL,
	"wanted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "price_in_range" CHECK ("clips"."price_jpy" between 300 and 10000)
);
--> statement-breakpoint
CREATE TABLE "payout_accounts" (
	"filmer_id" uuid PRIMARY KEY NOT NULL,
	"account_id" text NOT NULL,
	"ready" boolean DEFAULT false NOT NULL,
	"visited_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payout_accounts_accountId_unique" UNIQUE("account_id")
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"filmer_id" uuid NOT NULL,
	"amount_jpy" integer NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"released_at" timestamp (3) with time zone,
	CONSTRAINT "payout_is_positive" CHECK ("payouts"."amount_jpy" > 0)
);
--> statement-breakpoint
CREATE TABLE "provider_cursor" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"read_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_events" (
	"id" text PRIMARY KEY NOT NULL,
	"handled_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forecasts" (
	"spot_id" uuid NOT NULL,
	"origin" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"readings" jsonb NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"last_modified" text,
	CONSTRAINT "forecasts_spot_id_origin_pk" PRIMARY KEY("spot_id","origin")
);
--> statement-breakpoint
CREATE TABLE "filmer_days" (
	"filmer_id" uuid NOT NULL,
	"day" date NOT NULL,
	"sales" integer NOT NULL,
	"earned_jpy" bigint NOT NULL,
	"paying_out_jpy" bigint NOT NULL,
	"paid_out_jpy" bigint NOT NULL,
	CONSTRAINT "filmer_days_filmer_id_day_pk" PRIMARY KEY("filmer_id","day")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "entry_kind" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"cash_jpy" integer DEFAULT 0 NOT NULL,
	"buyer_jpy" integer DEFAULT 0 NOT NULL,
	"filmer_jpy" integer DEFAULT 0 NOT NULL,
	"platform_jpy" integer DEFAULT 0 NOT NULL,
	"payout_jpy" integer DEFAULT 0 NOT NULL,
	"reference" text NOT NULL,
	"checkout_id" uuid,
	"purchase_id" uuid,
	"payout_id" uuid,
	"filmer_id" uuid,
	"available_at" timestamp (3) with time zone,
	CONSTRAINT "once_each" UNIQUE("reference","kind"),
	CONSTRAINT "balanced" CHECK ("ledger_entries"."cash_jpy" = "ledger_entries"."buyer_jpy" + "ledger_entries"."filmer_jpy" + "ledger_entries"."platform_jpy" + "ledger_entries"."payout_jpy")
);
--> statement-breakpoint
CREATE TABLE "verdicts" (
	"user_id" uuid NOT NULL,
	"clip_id" uuid NOT NULL,
	"verdict" text NOT NULL,
	"given_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "verdicts_user_id_clip_id_pk" PRIMARY KEY("user_id","clip_id")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"push_token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"sign_in_id" uuid NOT NULL,
	"receipt_id" text,
	CONSTRAINT "devices_signInId_unique" UNIQUE("sign_in_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"path" text NOT NULL,
	"spot_id" uuid,
	"filmer_id" uuid,
	"once_key" text,
	"read" boolean DEFAULT false NOT NULL,
	"sent" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "operator_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"ran_at" timestamp (3) with time zone NOT NULL,
	"command" text NOT NULL,
	"input" jsonb NOT NULL,
	"failed" boolean NOT NULL,
	"summary" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "print_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"product" text NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "print_orders_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "checkouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"buyer_id" uuid NOT NULL,
	"amount_jpy" integer NOT NULL,
	"state" text NOT NULL,
	"channel" text NOT NULL,
	"locale" text DEFAULT 'en' NOT NULL,
	"url" text,
	"reference" text,
	"owed_jpy" integer DEFAULT 0 NOT NULL,
	"needs_squaring" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" text PRIMARY KEY NOT NULL,
	"checkout_id" uuid NOT NULL,
	"amount_jpy" integer NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "filmer_terms" (
	"filmer_id" uuid PRIMARY KEY NOT NULL,
	"first_sale_at" timestamp (3) with time zone,
	"early_rate_until" date
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clip_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"amount_jpy" integer NOT NULL,
	"filmer_share_rate" numeric(5, 4),
	"filmer_amount_jpy" integer,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"checkout_id" uuid NOT NULL,
	"filmer_id" uuid NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"refund_reason" text,
	CONSTRAINT "share_follows_rate" CHECK ("purchases"."filmer_amount_jpy" = floor("purchases"."amount_jpy" * "purchases"."filmer_share_rate"))
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" uuid NOT NULL,
	"filmer_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_user_id_filmer_id_pk" PRIMARY KEY("user_id","filmer_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"clip_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"state" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	"resolution" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"spot_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone,
	"state" text NOT NULL,
	"source" text NOT NULL,
	"auto_closed" boolean DEFAULT false NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"rating" smallint,
	CONSTRAINT "open_while_active" CHECK (("sessions"."state" = 'active') = ("sessions"."end_at" is null)),
	CONSTRAINT "ends_after_start" CHECK ("sessions"."end_at" >= "sessions"."start_at"),
	CONSTRAINT "rating_in_range" CHECK ("sessions"."rating" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"token" text PRIMARY KEY NOT NULL,
	"filmer_id" uuid NOT NULL,
	"outing_id" uuid NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "share_links_filmerId_outingId_unique" UNIQUE("filmer_id","outing_id")
);
--> statement-breakpoint
CREATE TABLE "spot_suggestions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"spot_id" uuid,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "spots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"country_code" text NOT NULL,
	"forecast_enabled" boolean NOT NULL,
	"slug" text NOT NULL,
	"name_ja" text,
	"region" text NOT NULL,
	"region_ja" text,
	"time_zone" text NOT NULL,
	CONSTRAINT "spots_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "clip_timelines" (
	"clip_id" uuid PRIMARY KEY NOT NULL,
	"facts" jsonb NOT NULL,
	"timeline" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_frames" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"clip_id" uuid NOT NULL,
	"frame_ms" integer NOT NULL,
	"look" "frame_look" NOT NULL,
	"art_style" "frame_art_style",
	"lettered" boolean NOT NULL,
	"image_key" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "stand_in_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"bank" text
);
--> statement-breakpoint
CREATE TABLE "stand_in_checkouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"amount_jpy" integer NOT NULL,
	"page" jsonb NOT NULL,
	"declined" boolean DEFAULT false NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"refunds" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"dispute" jsonb
);
--> statement-breakpoint
CREATE TABLE "stand_in_events" (
	"serial" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "stand_in_events_serial_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subject" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stand_in_payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"amount_jpy" integer NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "upload_locks" (
	"upload_id" text PRIMARY KEY NOT NULL,
	"holder" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"wanted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "announced_batches" ADD CONSTRAINT "announced_batches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_alerts" ADD CONSTRAINT "spot_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_alerts" ADD CONSTRAINT "spot_alerts_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "art_generations" ADD CONSTRAINT "art_generations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "art_generations" ADD CONSTRAINT "art_generations_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "art_packs" ADD CONSTRAINT "art_packs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "art_try_ledger" ADD CONSTRAINT "art_try_ledger_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "art_try_ledger" ADD CONSTRAINT "art_try_ledger_pack_id_art_packs_id_fk" FOREIGN KEY ("pack_id") REFERENCES "public"."art_packs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cleanup_checks" ADD CONSTRAINT "cleanup_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clips_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payout_accounts" ADD CONSTRAINT "payout_accounts_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forecasts" ADD CONSTRAINT "forecasts_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filmer_days" ADD CONSTRAINT "filmer_days_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verdicts" ADD CONSTRAINT "verdicts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verdicts" ADD CONSTRAINT "verdicts_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_sign_in_id_sign_ins_id_fk" FOREIGN KEY ("sign_in_id") REFERENCES "public"."sign_ins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "print_orders" ADD CONSTRAINT "print_orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkouts" ADD CONSTRAINT "checkouts_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filmer_terms" ADD CONSTRAINT "filmer_terms_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_checkout_id_checkouts_id_fk" FOREIGN KEY ("checkout_id") REFERENCES "public"."checkouts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_suggestions" ADD CONSTRAINT "spot_suggestions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_suggestions" ADD CONSTRAINT "spot_suggestions_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_timelines" ADD CONSTRAINT "clip_timelines_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_frames" ADD CONSTRAINT "saved_frames_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_frames" ADD CONSTRAINT "saved_frames_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "spot_alerts_spot_id_index" ON "spot_alerts" USING btree ("spot_id");--> statement-breakpoint
CREATE INDEX "art_generations_user_id_index" ON "art_generations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "art_generations_clip_id_index" ON "art_generations" USING btree ("clip_id");--> statement-breakpoint
CREATE INDEX "art_packs_user_id_index" ON "art_packs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "art_try_ledger_user_id_index" ON "art_try_ledger" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_user_id_index" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "cleanup_checks_user_id_index" ON "cleanup_checks" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_cleanup_a_day" ON "cleanup_checks" USING btree ("user_id","day") WHERE "cleanup_checks"."accepted";--> statement-breakpoint
CREATE INDEX "published_clips" ON "clips" USING btree ("spot_id","recorded_start","id") WHERE "clips"."state" = 'published';--> statement-breakpoint
CREATE INDEX "clips_filmer_id_recorded_start_id_index" ON "clips" USING btree ("filmer_id","recorded_start","id");--> statement-breakpoint
CREATE INDEX "clips_outing_id_filmer_id_recorded_start_id_index" ON "clips" USING btree ("outing_id","filmer_id","recorded_start","id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_clip_a_file" ON "clips" USING btree ("filmer_id","fingerprint") WHERE "clips"."fingerprint" is not null;--> statement-breakpoint
CREATE INDEX "unverified_clips" ON "clips" USING btree ("filmer_id") WHERE "clips"."master_key" is null and "clips"."state" <> 'removed';--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_payout" ON "payouts" USING btree ("filmer_id") WHERE "payouts"."state" = 'requested';--> statement-breakpoint
CREATE INDEX "payouts_filmer_id_created_at_id_index" ON "payouts" USING btree ("filmer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "provider_events_handled_at_index" ON "provider_events" USING btree ("handled_at");--> statement-breakpoint
CREATE INDEX "ledger_entries_checkout_id_index" ON "ledger_entries" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "payout_entries" ON "ledger_entries" USING btree ("payout_id") WHERE "ledger_entries"."payout_id" is not null;--> statement-breakpoint
CREATE INDEX "ledger_entries_filmer_id_at_purchase_id_index" ON "ledger_entries" USING btree ("filmer_id","at","purchase_id");--> statement-breakpoint
CREATE INDEX "held_earnings" ON "ledger_entries" USING btree ("filmer_id","available_at","filmer_jpy");--> statement-breakpoint
CREATE INDEX "verdicts_clip_id_index" ON "verdicts" USING btree ("clip_id");--> statement-breakpoint
CREATE INDEX "picks" ON "verdicts" USING btree ("user_id","given_at","clip_id") WHERE "verdicts"."verdict" = 'me';--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "devices_receipt_id_index" ON "devices" USING btree ("receipt_id");--> statement-breakpoint
CREATE UNIQUE INDEX "notified_once" ON "notifications" USING btree ("user_id","once_key");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_filmer_id_index" ON "notifications" USING btree ("filmer_id") WHERE "notifications"."filmer_id" is not null;--> statement-breakpoint
CREATE INDEX "unread_notifications" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "print_orders_user_id_created_at_id_index" ON "print_orders" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "checkouts_buyer_id_paid_at_id_index" ON "checkouts" USING btree ("buyer_id","paid_at","id");--> statement-breakpoint
CREATE INDEX "open_checkouts" ON "checkouts" USING btree ("created_at") WHERE "checkouts"."state" = 'pending' or "checkouts"."owed_jpy" > 0 or "checkouts"."needs_squaring";--> statement-breakpoint
CREATE INDEX "disputes_checkout_id_index" ON "disputes" USING btree ("checkout_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_paid_purchase" ON "purchases" USING btree ("clip_id","buyer_id") WHERE "purchases"."state" = 'paid';--> statement-breakpoint
CREATE INDEX "purchases_checkout_id_index" ON "purchases" USING btree ("checkout_id");--> statement-breakpoint
CREATE INDEX "purchases_clip_id_index" ON "purchases" USING btree ("clip_id");--> statement-breakpoint
CREATE INDEX "purchases_buyer_id_paid_at_index" ON "purchases" USING btree ("buyer_id","paid_at");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_clip_id_index" ON "reports" USING btree ("reporter_id","clip_id");--> statement-breakpoint
CREATE INDEX "reports_clip_id_index" ON "reports" USING btree ("clip_id");--> statement-breakpoint
CREATE INDEX "open_reports" ON "reports" USING btree ("created_at") WHERE "reports"."state" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "one_active_session" ON "sessions" USING btree ("user_id") WHERE "sessions"."state" = 'active';--> statement-breakpoint
CREATE INDEX "sessions_user_id_start_at_id_index" ON "sessions" USING btree ("user_id","start_at","id");--> statement-breakpoint
CREATE INDEX "sessions_spot_id_start_at_index" ON "sessions" USING btree ("spot_id","start_at");--> statement-breakpoint
CREATE INDEX "spot_suggestions_user_id_index" ON "spot_suggestions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "spots_lat_index" ON "spots" USING btree ("lat");--> statement-breakpoint
CREATE INDEX "saved_frames_user_id_created_at_id_index" ON "saved_frames" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "saved_frames_clip_id_index" ON "saved_frames" USING btree ("clip_id");--> statement-breakpoint
CREATE INDEX "stand_in_events_created_at_index" ON "stand_in_events" USING btree ("created_at");