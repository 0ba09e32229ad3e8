ALTER TABLE "users" ADD COLUMN "wind_unit" text;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "reading" text;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "other_names" text;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "town" text;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "town_ja" text;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "area" text;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "area_ja" text;--> statement-breakpoint
ALTER TABLE "spots" ADD COLUMN "faces_deg" double precision;