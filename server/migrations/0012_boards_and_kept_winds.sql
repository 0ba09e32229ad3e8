CREATE TABLE "kept_winds" (
	"spot_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"speed" real NOT NULL,
	"from_deg" real,
	"origin" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "kept_winds_spot_id_at_pk" PRIMARY KEY("spot_id","at")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "board" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "kept_winds" ADD CONSTRAINT "kept_winds_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
INSERT INTO "kept_winds" (spot_id, at, speed, from_deg, origin, issued_at)
SELECT DISTINCT ON (spot_id, time) spot_id, time, round(wind_speed, 2), round(wind_from_direction), origin, issued_at
FROM "forecasts", jsonb_to_recordset(readings) AS reading (time timestamptz, wind_speed numeric, wind_from_direction numeric)
WHERE origin IN ('import', 'met-norway') AND wind_speed IS NOT NULL AND (origin = 'import' OR time <= issued_at + interval '48 hours')
ORDER BY spot_id, time, issued_at DESC;
