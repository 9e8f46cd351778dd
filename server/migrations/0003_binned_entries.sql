CREATE TABLE "binned_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"look_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "binned_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "binned_entries" ADD CONSTRAINT "binned_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "binned_entries_due" ON "binned_entries" USING btree ("look_at");--> statement-breakpoint
INSERT INTO "binned_entries" ("user_id", "id", "look_at")
SELECT "user_id", "id", now() FROM "entries"
WHERE "json" LIKE '%"deletedAt":%' AND "user_id" IN (SELECT "id" FROM "users");
