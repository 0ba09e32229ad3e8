CREATE TYPE "public"."reel_state" AS ENUM('queued', 'rendering', 'done', 'failed');--> statement-breakpoint
CREATE TABLE "reels" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"clip_ids" uuid[] NOT NULL,
	"cuts" jsonb NOT NULL,
	"style" jsonb NOT NULL,
	"state" "reel_state" DEFAULT 'queued' NOT NULL,
	"progress" real DEFAULT 0 NOT NULL,
	"duration_s" real,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "saved_frames" ADD COLUMN "crop" text;--> statement-breakpoint
ALTER TABLE "saved_frames" ADD COLUMN "lettering" text;--> statement-breakpoint
ALTER TABLE "reels" ADD CONSTRAINT "reels_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reels_user_id_created_at_index" ON "reels" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "reels_clip_ids_index" ON "reels" USING gin ("clip_ids");
