CREATE TABLE "clip_renditions" (
	"clip_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"key" text,
	"requested_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "clip_renditions_clip_id_kind_pk" PRIMARY KEY("clip_id","kind")
);
--> statement-breakpoint
ALTER TABLE "clips" ADD COLUMN "format" jsonb;--> statement-breakpoint
ALTER TABLE "clip_renditions" ADD CONSTRAINT "clip_renditions_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- What the studio read from a master is read again when it is next opened, with its crop, curve and first frame.
DELETE FROM "clip_timelines";
