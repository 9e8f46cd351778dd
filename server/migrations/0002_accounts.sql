CREATE TABLE "ended_sessions" (
	"user_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	"forget_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ended_sessions_user_id_session_id_pk" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "pending_email" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_code_digest" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_code_expires_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "apple_grant" jsonb;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "subscription" jsonb;--> statement-breakpoint
ALTER TABLE "entitlements" ADD COLUMN "will_renew" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ended_sessions" ADD CONSTRAINT "ended_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ended_sessions_forget_at_index" ON "ended_sessions" USING btree ("forget_at");--> statement-breakpoint
CREATE INDEX "users_pending_email_index" ON "users" USING btree ("pending_email");