CREATE TABLE "ended_sessions" (
	"user_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	"forget_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ended_sessions_user_id_session_id_pk" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "photo_parts" (
	"user_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"length" integer NOT NULL,
	"start" integer NOT NULL,
	"content" "bytea" NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "photo_parts_user_id_photo_id_length_start_pk" PRIMARY KEY("user_id","photo_id","length","start")
);
--> statement-breakpoint
CREATE TABLE "entry_space" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"bytes" bigint NOT NULL,
	"seq" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "aircraft_registers" (
	"stage" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"aircraft_count" integer NOT NULL,
	"credit" text NOT NULL,
	"loaded_at" timestamp (3) with time zone NOT NULL,
	"packed" text NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "binned_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"look_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "binned_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "pending_email" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_code_digest" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_code_expires_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "apple_grant" jsonb;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "subscription" jsonb;--> statement-breakpoint
ALTER TABLE "entitlements" ADD COLUMN "will_renew" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "bytes" integer;--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "is_lost" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ended_sessions" ADD CONSTRAINT "ended_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_parts" ADD CONSTRAINT "photo_parts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entry_space" ADD CONSTRAINT "entry_space_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_reports" ADD CONSTRAINT "location_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_reports" ADD CONSTRAINT "location_reports_subject_id_spotting_locations_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."spotting_locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_reports" ADD CONSTRAINT "name_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "name_reports" ADD CONSTRAINT "name_reports_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "binned_entries" ADD CONSTRAINT "binned_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ended_sessions_forget_at_index" ON "ended_sessions" USING btree ("forget_at");--> statement-breakpoint
CREATE INDEX "location_reports_subject_id_index" ON "location_reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "name_reports_subject_id_index" ON "name_reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "binned_entries_due" ON "binned_entries" USING btree ("look_at");--> statement-breakpoint
CREATE INDEX "users_pending_email_index" ON "users" USING btree ("pending_email");--> statement-breakpoint
-- Entries that are already deleted lose their text too, once they are past restoring.
INSERT INTO "binned_entries" ("user_id", "id", "look_at")
SELECT "user_id", "id", now() FROM "entries"
WHERE "json" LIKE '%"deletedAt":%' AND "user_id" IN (SELECT "id" FROM "users");--> statement-breakpoint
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
