ALTER TABLE "art_generations" ADD COLUMN "rider" jsonb;
