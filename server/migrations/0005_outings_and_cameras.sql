CREATE TABLE "linked_clips" (
	"token" text NOT NULL,
	"clip_id" uuid NOT NULL,
	CONSTRAINT "linked_clips_token_clip_id_pk" PRIMARY KEY("token","clip_id")
);
--> statement-breakpoint
CREATE TABLE "cameras" (
	"filmer_id" uuid NOT NULL,
	"outing_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	CONSTRAINT "cameras_filmer_id_outing_id_id_pk" PRIMARY KEY("filmer_id","outing_id","id")
);
--> statement-breakpoint
CREATE TABLE "merged_outings" (
	"filmer_id" uuid NOT NULL,
	"outing_id" uuid NOT NULL,
	"into_id" uuid NOT NULL,
	CONSTRAINT "merged_outings_filmer_id_outing_id_pk" PRIMARY KEY("filmer_id","outing_id")
);
--> statement-breakpoint
CREATE TABLE "outings" (
	"filmer_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"spot_id" uuid NOT NULL,
	"named" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "outings_filmer_id_id_pk" PRIMARY KEY("filmer_id","id")
);
--> statement-breakpoint
ALTER TABLE "clips" ADD COLUMN "camera_id" uuid;--> statement-breakpoint
ALTER TABLE "clips" ADD COLUMN "local_time" boolean DEFAULT false NOT NULL;--> statement-breakpoint
-- An outing keeps its id at the spot that its card named. Its clips at each other spot become an outing of their own.
create temporary table places as
select filmer_id, outing_id as old_id, spot_id, created_at,
  case when row_number() over (partition by filmer_id, outing_id order by first_shown, first_kept, spot_id) = 1
    then outing_id else gen_random_uuid() end as id
from (
  select filmer_id, outing_id, spot_id, min(created_at) as created_at,
    min(recorded_start) filter (where state = 'published') as first_shown,
    min(recorded_start) filter (where state <> 'removed') as first_kept
  from clips group by 1, 2, 3) parts;
--> statement-breakpoint
-- Nothing records which ids a client chose, so all keep their clips as if it had.
insert into outings (filmer_id, id, spot_id, named, created_at) select filmer_id, id, spot_id, true, created_at from places;
--> statement-breakpoint
insert into cameras (filmer_id, outing_id, id) select filmer_id, id, id from places;
--> statement-breakpoint
delete from share_links where not exists (
  select from outings where (outings.filmer_id, outings.id) = (share_links.filmer_id, share_links.outing_id));
--> statement-breakpoint
insert into linked_clips (token, clip_id)
select token, clips.id
from places
join share_links on (share_links.filmer_id, share_links.outing_id) = (places.filmer_id, old_id)
join clips on (clips.filmer_id, clips.outing_id, clips.spot_id) = (places.filmer_id, old_id, places.spot_id)
where places.id <> old_id;
--> statement-breakpoint
-- Whoever has heard of an outing has heard of its parts.
insert into announced_batches (user_id, batch)
select user_id, md5(filmer_id::text || id::text)::uuid
from places join announced_batches on batch = md5(filmer_id::text || old_id::text)::uuid
where id <> old_id;
--> statement-breakpoint
update clips set outing_id = places.id, camera_id = places.id
from places where (clips.filmer_id, clips.outing_id, clips.spot_id) = (places.filmer_id, old_id, places.spot_id);
--> statement-breakpoint
drop table places;
--> statement-breakpoint
-- Clips dated in the future wait for their time, unless someone has bought or tried to buy them.
update clips set state = 'processing', hold = 'time_future'
where state = 'published' and master_key is not null and recorded_start > now() + interval '10 minutes'
  and not exists (select from purchases where clip_id = clips.id);
--> statement-breakpoint
ALTER TABLE "clips" ALTER COLUMN "camera_id" SET NOT NULL;
--> statement-breakpoint
ALTER TABLE "linked_clips" ADD CONSTRAINT "linked_clips_token_share_links_token_fk" FOREIGN KEY ("token") REFERENCES "public"."share_links"("token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "linked_clips" ADD CONSTRAINT "linked_clips_clip_id_clips_id_fk" FOREIGN KEY ("clip_id") REFERENCES "public"."clips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "camera_outing" FOREIGN KEY ("filmer_id","outing_id") REFERENCES "public"."outings"("filmer_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_outings" ADD CONSTRAINT "merged_outing" FOREIGN KEY ("filmer_id","outing_id") REFERENCES "public"."outings"("filmer_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merged_outings" ADD CONSTRAINT "merged_into" FOREIGN KEY ("filmer_id","into_id") REFERENCES "public"."outings"("filmer_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outings" ADD CONSTRAINT "outings_filmer_id_users_id_fk" FOREIGN KEY ("filmer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outings" ADD CONSTRAINT "outings_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "linked_clips_clip_id_index" ON "linked_clips" USING btree ("clip_id");--> statement-breakpoint
CREATE INDEX "merged_outings_filmer_id_into_id_index" ON "merged_outings" USING btree ("filmer_id","into_id");--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clip_outing" FOREIGN KEY ("filmer_id","outing_id") REFERENCES "public"."outings"("filmer_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clips" ADD CONSTRAINT "clip_camera" FOREIGN KEY ("filmer_id","outing_id","camera_id") REFERENCES "public"."cameras"("filmer_id","outing_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "link_outing" FOREIGN KEY ("filmer_id","outing_id") REFERENCES "public"."outings"("filmer_id","id") ON DELETE cascade ON UPDATE no action;
