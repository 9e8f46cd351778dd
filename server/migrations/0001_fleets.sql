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
ALTER TABLE "fleet_aircraft" ADD CONSTRAINT "fleet_aircraft_airline_id_fleet_airlines_id_fk" FOREIGN KEY ("airline_id") REFERENCES "public"."fleet_airlines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracked_fleets" ADD CONSTRAINT "tracked_fleets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracked_fleets" ADD CONSTRAINT "tracked_fleets_airline_id_fleet_airlines_id_fk" FOREIGN KEY ("airline_id") REFERENCES "public"."fleet_airlines"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "fleet_aircraft_airline_id_index" ON "fleet_aircraft" USING btree ("airline_id");