-- UNKNOWN now stands for an aircraft that was not identified, which no leaderboard counts.
WITH "uncounted" AS (
	DELETE FROM "counted_aircraft" WHERE "registration_key" = 'UNKNOWN' RETURNING "user_id", "entries"
)
UPDATE "standings" SET "aircraft_count" = "aircraft_count" - 1
WHERE "user_id" IN (SELECT "user_id" FROM "uncounted" WHERE "entries" > 0);
