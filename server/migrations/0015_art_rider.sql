-- Where the surfer tapped. Earlier generations have none.
ALTER TABLE "art_generations" ADD COLUMN "rider" jsonb;
