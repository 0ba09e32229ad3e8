CREATE TABLE "clip_riders" (
	"clip_id" uuid PRIMARY KEY NOT NULL,
	"work" text DEFAULT 'done' NOT NULL,
	"recorded_start" timestamp (3) with time zone,
	"found_for" text,
	"cut_from" text,
	"rides" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"boxes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"others" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"ride_starts_s" real[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "clips" ADD COLUMN "close_up" jsonb;--> statement-breakpoint
ALTER TABLE "clip_riders" ADD CONSTRAINT "clip_riders_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "unfinished_clip_riders" ON "clip_riders" USING btree ("work","recorded_start") WHERE "clip_riders"."work" <> 'done';