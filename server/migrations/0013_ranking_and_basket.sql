CREATE TABLE "appearances" (
	"clip_id" uuid PRIMARY KEY NOT NULL,
	"rides" json NOT NULL,
	"colours" json
);
--> statement-breakpoint
CREATE TABLE "paged_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"clip_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wave_counts_due" (
	"session_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
DROP INDEX "picks";--> statement-breakpoint
ALTER TABLE "verdicts" ADD COLUMN "in_basket" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "appearances" ADD CONSTRAINT "appearances_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "paged_orders" ADD CONSTRAINT "paged_orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wave_counts_due" ADD CONSTRAINT "wave_counts_due_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "paged_orders_user_id_index" ON "paged_orders" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "picks" ON "verdicts" USING btree ("user_id","given_at","clip_id") WHERE "verdicts"."in_basket";--> statement-breakpoint
UPDATE "verdicts" SET "in_basket" = true
WHERE "verdict" = 'me' AND NOT EXISTS (
	SELECT FROM "purchases"
	WHERE "buyer_id" = "verdicts"."user_id" AND "purchases"."clip_id" = "verdicts"."clip_id" AND "state" = 'paid'
);
