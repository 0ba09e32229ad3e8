ALTER TABLE "clips" ADD COLUMN "fault" text;--> statement-breakpoint
ALTER TABLE "clips" ADD COLUMN "kept_until" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "kept_files" ON "clips" USING btree ("kept_until") WHERE "clips"."kept_until" is not null;--> statement-breakpoint
create view operator_delayed_clips as
select c.id as clip_id, c.created_at, c.fault, c.size_bytes, u.email as filmer_email
from clips c join users u on u.id = c.filmer_id
where c.master_key is null and c.state <> 'removed' and c.fault is not null
order by c.created_at desc;
