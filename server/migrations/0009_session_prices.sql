ALTER TABLE "outings" ADD COLUMN "session_price" jsonb;--> statement-breakpoint
ALTER TABLE "filmer_terms" ADD COLUMN "session_price" jsonb;