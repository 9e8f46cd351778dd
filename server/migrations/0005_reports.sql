CREATE TABLE "location_reports" (
	"user_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"is_dismissed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "location_reports_user_id_subject_id_pk" PRIMARY KEY("user_id","subject_id")
);
--> statement-breakpoint
CREATE TABLE "name_reports" (
	"user_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"reported_at" timestamp (3) with time zone NOT NULL,
	"is_dismissed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "name_reports_user_id_subject_id_pk" PRIMARY KEY("user_id","subject_id")
);
--> statement-breakpoint
ALTER TABLE "location_reports" ADD CONSTRAINT "location_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_reports" ADD CONSTRAINT "location_reports_subject_id_spotting_locations_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."spotting_locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_reports" ADD CONSTRAINT "name_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_reports" ADD CONSTRAINT "name_reports_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "location_reports_subject_id_index" ON "location_reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "name_reports_subject_id_index" ON "name_reports" USING btree ("subject_id");--> statement-breakpoint
-- A name's key now leaves out zero-width characters. Where two names would then clash, one keeps its old key.
UPDATE "users" SET "display_name_key" = "renamed"."key"
FROM (
	SELECT DISTINCT ON ("key") "id", "key"
	FROM (
		SELECT "id", "created_at", btrim(regexp_replace("display_name_key", '[\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u2028-\u202e\u2060-\u206f\u2800\ufe00-\ufe0f\ufeff\U000e0000-\U000e0fff]', '', 'g')) AS "key"
		FROM "users"
	) AS "keys"
	WHERE NOT EXISTS (SELECT FROM "users" WHERE "display_name_key" = "key")
	ORDER BY "key", "created_at"
) AS "renamed"
WHERE "users"."id" = "renamed"."id";
--> statement-breakpoint
-- UNKNOWN now stands for an aircraft that was not identified, and is no longer counted as one.
WITH "uncounted" AS (
	DELETE FROM "counted_aircraft" WHERE "registration_key" = 'UNKNOWN' RETURNING "user_id", "entries"
)
UPDATE "standings" SET "aircraft_count" = "aircraft_count" - 1
WHERE "user_id" IN (SELECT "user_id" FROM "uncounted" WHERE "entries" > 0);
