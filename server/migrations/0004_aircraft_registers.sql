CREATE TABLE "aircraft_registers" (
	"stage" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"aircraft_count" integer NOT NULL,
	"credit" text NOT NULL,
	"loaded_at" timestamp (3) with time zone NOT NULL,
	"packed" text NOT NULL
);
