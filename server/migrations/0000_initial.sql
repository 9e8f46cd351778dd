CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer DEFAULT 1 NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"display_name" text NOT NULL,
	"display_name_key" text NOT NULL,
	"email" text,
	"password_hash" text,
	"provider" text,
	"provider_subject" text,
	"session_epoch" integer DEFAULT 0 NOT NULL,
	"reset_code_digest" text,
	"reset_code_expires_at" timestamp (3) with time zone,
	"home_airport_icao" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"pro_expires_at" timestamp (3) with time zone,
	"pro_recheck_at" timestamp (3) with time zone,
	CONSTRAINT "users_display_name_unique" UNIQUE("display_name_key"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_provider_subject_unique" UNIQUE("provider","provider_subject")
);
--> statement-breakpoint
CREATE TABLE "badge_defs" (
	"id" text PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"metric" text NOT NULL,
	"threshold" integer NOT NULL,
	"title" text NOT NULL,
	"position" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_badges" (
	"user_id" uuid NOT NULL,
	"badge_id" text NOT NULL,
	"earned_at" timestamp (3) with time zone NOT NULL,
	"confirmed" boolean NOT NULL,
	CONSTRAINT "user_badges_user_id_badge_id_pk" PRIMARY KEY("user_id","badge_id")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"source" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"recheck_at" timestamp (3) with time zone,
	CONSTRAINT "entitlements_source_purchase_id_pk" PRIMARY KEY("source","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "seed_versions" (
	"name" text PRIMARY KEY NOT NULL,
	"digest" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fleet_aircraft" (
	"airline_id" text NOT NULL,
	"registration_key" text PRIMARY KEY NOT NULL,
	"registration_display" text NOT NULL,
	"aircraft_type_code" text NOT NULL,
	"status" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "fleet_airlines" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"iata" text,
	"country" text NOT NULL,
	"fleet_updated_at" timestamp (3) with time zone NOT NULL,
	"fleet_source" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tracked_fleets" (
	"user_id" uuid NOT NULL,
	"airline_id" text NOT NULL,
	"tracked" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tracked_fleets_user_id_airline_id_pk" PRIMARY KEY("user_id","airline_id")
);
--> statement-breakpoint
CREATE TABLE "live_boards" (
	"icao" text PRIMARY KEY NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"flights" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_calls" (
	"at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "location_ratings" (
	"location_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"note" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "location_ratings_location_id_user_id_pk" PRIMARY KEY("location_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "spotting_locations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"airport_icao" text NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"created_by" uuid
);
--> statement-breakpoint
CREATE TABLE "photo_folders" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"released_at" timestamp (3) with time zone,
	CONSTRAINT "photos_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "aircraft_types" (
	"code" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"manufacturer" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "airlines" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"iata" text,
	"country" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "airports" (
	"icao" text PRIMARY KEY NOT NULL,
	"iata" text,
	"name" text NOT NULL,
	"city" text NOT NULL,
	"country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counted_aircraft" (
	"user_id" uuid NOT NULL,
	"registration_key" text NOT NULL,
	"entries" integer NOT NULL,
	CONSTRAINT "counted_aircraft_user_id_registration_key_pk" PRIMARY KEY("user_id","registration_key")
);
--> statement-breakpoint
CREATE TABLE "standings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"aircraft_count" integer DEFAULT 0 NOT NULL,
	"airline_count" integer DEFAULT 0 NOT NULL,
	"best_streak" integer DEFAULT 0 NOT NULL,
	"badge_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tallies" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"json" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tally_changes" (
	"user_id" uuid NOT NULL,
	"id" bigserial NOT NULL,
	"pushed_at" timestamp (3) with time zone NOT NULL,
	"json" text NOT NULL,
	CONSTRAINT "tally_changes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"json" text NOT NULL,
	CONSTRAINT "entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_heads" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint NOT NULL,
	"token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_history" (
	"user_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "sync_history_user_id_seq_pk" PRIMARY KEY("user_id","seq")
);
--> statement-breakpoint
ALTER TABLE "user_badges" ADD CONSTRAINT "user_badges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_badges" ADD CONSTRAINT "user_badges_badge_id_badge_defs_id_fk" FOREIGN KEY ("badge_id") REFERENCES "public"."badge_defs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fleet_aircraft" ADD CONSTRAINT "fleet_aircraft_airline_id_fleet_airlines_id_fk" FOREIGN KEY ("airline_id") REFERENCES "public"."fleet_airlines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracked_fleets" ADD CONSTRAINT "tracked_fleets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracked_fleets" ADD CONSTRAINT "tracked_fleets_airline_id_fleet_airlines_id_fk" FOREIGN KEY ("airline_id") REFERENCES "public"."fleet_airlines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_calls" ADD CONSTRAINT "live_calls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_ratings" ADD CONSTRAINT "location_ratings_location_id_spotting_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."spotting_locations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "location_ratings" ADD CONSTRAINT "location_ratings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spotting_locations" ADD CONSTRAINT "spotting_locations_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counted_aircraft" ADD CONSTRAINT "counted_aircraft_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standings" ADD CONSTRAINT "standings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tallies" ADD CONSTRAINT "tallies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tally_changes" ADD CONSTRAINT "tally_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_heads" ADD CONSTRAINT "sync_heads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_history" ADD CONSTRAINT "sync_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempts_ends_at_index" ON "attempts" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "entitlements_user_id_index" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "fleet_aircraft_airline_id_index" ON "fleet_aircraft" USING btree ("airline_id");--> statement-breakpoint
CREATE INDEX "live_calls_at_index" ON "live_calls" USING btree ("at");--> statement-breakpoint
CREATE INDEX "location_ratings_user_id_index" ON "location_ratings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "spotting_locations_airport_icao_index" ON "spotting_locations" USING btree ("airport_icao");--> statement-breakpoint
CREATE INDEX "spotting_locations_created_by_index" ON "spotting_locations" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "photos_released" ON "photos" USING btree ("released_at") WHERE "photos"."released_at" is not null;--> statement-breakpoint
CREATE INDEX "standings_by_aircraft" ON "standings" USING btree ("aircraft_count" DESC NULLS FIRST,"user_id");--> statement-breakpoint
CREATE INDEX "standings_by_airlines" ON "standings" USING btree ("airline_count" DESC NULLS FIRST,"user_id");--> statement-breakpoint
CREATE INDEX "standings_by_streak" ON "standings" USING btree ("best_streak" DESC NULLS FIRST,"user_id");--> statement-breakpoint
CREATE INDEX "standings_by_badges" ON "standings" USING btree ("badge_count" DESC NULLS FIRST,"user_id");--> statement-breakpoint
CREATE INDEX "entries_by_seq" ON "entries" USING btree ("user_id","seq") WHERE seq > 0;