CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"email" text NOT NULL,
	"coach_mode" boolean DEFAULT false NOT NULL,
	"units" text DEFAULT 'kg' NOT NULL,
	"time_zone" text NOT NULL,
	"session_revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "revoked_purchases" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"status" text NOT NULL,
	"period_end" timestamp (3) with time zone NOT NULL,
	"order_id" text,
	"fetched_at" timestamp (3) with time zone NOT NULL,
	"refresh_at" timestamp (3) with time zone,
	CONSTRAINT "subscriptions_store_id_pk" PRIMARY KEY("store","id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"failure_count" integer NOT NULL,
	"lease_expires_at" timestamp (3) with time zone,
	CONSTRAINT "jobs_session_unique" UNIQUE("session_id","kind")
);
--> statement-breakpoint
CREATE TABLE "push_tickets" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quota_usage" (
	"user_id" uuid NOT NULL,
	"month" text NOT NULL,
	"analysis_count" integer NOT NULL,
	CONSTRAINT "quota_usage_user_id_month_pk" PRIMARY KEY("user_id","month")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"event_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"analysis" json NOT NULL,
	"tracks" json NOT NULL,
	CONSTRAINT "reports_version_unique" UNIQUE("session_id","version")
);
--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"exercise_id" text NOT NULL,
	"athlete_point" json,
	"athlete_label" text,
	"athlete_label_key" text,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"load_kg" double precision,
	"duration_sec" double precision NOT NULL,
	"previous_session_id" uuid,
	"status" text DEFAULT 'pending_upload' NOT NULL,
	"progress" double precision DEFAULT 0 NOT NULL,
	"error_code" text,
	"error_message" text,
	"pending_analysis" json,
	"upload_size_bytes" integer,
	"upload_expires_at" timestamp (3) with time zone,
	"has_playback_copy" boolean DEFAULT false NOT NULL,
	"analysis_version" integer DEFAULT 0 NOT NULL,
	"rep_edits" json DEFAULT '[]'::json NOT NULL,
	"summary" json,
	"avg_score" double precision GENERATED ALWAYS AS ((summary ->> 'avgScore')::float8) STORED
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tickets" ADD CONSTRAINT "push_tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quota_usage" ADD CONSTRAINT "quota_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_sessions" ADD CONSTRAINT "deleted_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_push_token_index" ON "auth_tokens" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "subscriptions_user_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_refresh_index" ON "subscriptions" USING btree ("refresh_at");--> statement-breakpoint
CREATE INDEX "jobs_round_index" ON "jobs" USING btree ("kind","round");--> statement-breakpoint
CREATE INDEX "jobs_user_index" ON "jobs" USING btree ("user_id","kind","round");--> statement-breakpoint
CREATE INDEX "push_tickets_user_index" ON "push_tickets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deleted_sessions_revision_index" ON "deleted_sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_history_index" ON "sessions" USING btree ("user_id","recorded_at","id");--> statement-breakpoint
CREATE INDEX "sessions_exercise_index" ON "sessions" USING btree ("user_id","exercise_id","recorded_at","id","athlete_label_key","avg_score","load_kg");--> statement-breakpoint
CREATE INDEX "sessions_athlete_index" ON "sessions" USING btree ("user_id","athlete_label_key","recorded_at","id");--> statement-breakpoint
CREATE INDEX "sessions_revision_index" ON "sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_upload_index" ON "sessions" USING btree ("user_id") WHERE "sessions"."upload_expires_at" is not null;