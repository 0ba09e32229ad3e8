CREATE TABLE "handles" (
	"digest" text PRIMARY KEY NOT NULL,
	"handle" text,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "clip_waits" (
	"user_id" uuid NOT NULL,
	"filmer_id" uuid NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "clip_waits_user_id_filmer_id_asked_at_pk" PRIMARY KEY("user_id","filmer_id","asked_at")
);
--> statement-breakpoint
CREATE TABLE "filmer_follows" (
	"user_id" uuid NOT NULL,
	"filmer_id" uuid NOT NULL,
	CONSTRAINT "filmer_follows_user_id_filmer_id_pk" PRIMARY KEY("user_id","filmer_id")
);
--> statement-breakpoint
CREATE TABLE "filmer_pages" (
	"filmer_id" uuid PRIMARY KEY NOT NULL,
	"about" text DEFAULT '' NOT NULL,
	"instagram" text DEFAULT '' NOT NULL,
	"picture_key" text,
	"home_spot_ids" uuid[] DEFAULT '{}' NOT NULL,
	"lists_new" boolean DEFAULT false NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "filmer_requests" (
	"user_id" uuid NOT NULL,
	"spot_id" uuid NOT NULL,
	"day" date NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone,
	CONSTRAINT "filmer_requests_user_id_spot_id_day_pk" PRIMARY KEY("user_id","spot_id","day")
);
--> statement-breakpoint
CREATE TABLE "filming_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"filmer_id" uuid NOT NULL,
	"spot_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"impromptu" boolean NOT NULL,
	CONSTRAINT "plan_ends_after_start" CHECK ("filming_plans"."end_at" > "filming_plans"."start_at")
);
--> statement-breakpoint
CREATE TABLE "page_reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"reporter_id" uuid NOT NULL,
	"filmer_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "spot_follows" (
	"user_id" uuid NOT NULL,
	"spot_id" uuid NOT NULL,
	CONSTRAINT "spot_follows_user_id_spot_id_pk" PRIMARY KEY("user_id","spot_id")
);
--> statement-breakpoint
CREATE TABLE "muted_topics" (
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	CONSTRAINT "muted_topics_user_id_topic_pk" PRIMARY KEY("user_id","topic")
);
--> statement-breakpoint
CREATE TABLE "preview_views" (
	"clip_id" uuid PRIMARY KEY NOT NULL,
	"views" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "handle" text;--> statement-breakpoint
ALTER TABLE "verdicts" ADD COLUMN "reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "stale_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "share_links" ADD COLUMN "listed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "outings" ADD COLUMN "announced_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "handles" ADD CONSTRAINT "handles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_waits" ADD CONSTRAINT "clip_waits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clip_waits" ADD CONSTRAINT "clip_waits_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filmer_follows" ADD CONSTRAINT "filmer_follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filmer_follows" ADD CONSTRAINT "filmer_follows_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filmer_pages" ADD CONSTRAINT "filmer_pages_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filmer_requests" ADD CONSTRAINT "filmer_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filmer_requests" ADD CONSTRAINT "filmer_requests_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filming_plans" ADD CONSTRAINT "filming_plans_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filming_plans" ADD CONSTRAINT "filming_plans_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_reports" ADD CONSTRAINT "page_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "page_reports" ADD CONSTRAINT "page_reports_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_follows" ADD CONSTRAINT "spot_follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spot_follows" ADD CONSTRAINT "spot_follows_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_topics" ADD CONSTRAINT "muted_topics_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preview_views" ADD CONSTRAINT "preview_views_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "handles_user_id_index" ON "handles" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "clip_waits_filmer_id_index" ON "clip_waits" USING btree ("filmer_id");--> statement-breakpoint
CREATE INDEX "filmer_follows_filmer_id_index" ON "filmer_follows" USING btree ("filmer_id");--> statement-breakpoint
CREATE INDEX "filmer_requests_day_spot_id_index" ON "filmer_requests" USING btree ("day","spot_id");--> statement-breakpoint
CREATE INDEX "filming_plans_filmer_id_index" ON "filming_plans" USING btree ("filmer_id");--> statement-breakpoint
CREATE INDEX "filming_plans_spot_id_end_at_index" ON "filming_plans" USING btree ("spot_id","end_at");--> statement-breakpoint
CREATE INDEX "page_reports_reporter_id_index" ON "page_reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "page_reports_filmer_id_index" ON "page_reports" USING btree ("filmer_id");--> statement-breakpoint
CREATE INDEX "spot_follows_spot_id_index" ON "spot_follows" USING btree ("spot_id");--> statement-breakpoint
CREATE INDEX "unreminded_picks" ON "verdicts" USING btree ("given_at") WHERE "verdicts"."in_basket" and not "verdicts"."reminded";--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_handle_unique" UNIQUE("handle");--> statement-breakpoint
-- What was published before anyone could follow is no news.
UPDATE "outings" SET "announced_at" = "created_at"
WHERE EXISTS (SELECT FROM "clips" WHERE ("clips"."filmer_id", "clips"."outing_id") = ("outings"."filmer_id", "outings"."id") AND "clips"."state" IN ('published', 'withdrawn'));
