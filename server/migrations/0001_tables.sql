CREATE SEQUENCE "public"."store_tickets" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "logins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_sub" text,
	"email" text,
	"role" text DEFAULT 'member' NOT NULL,
	"display_name" text NOT NULL,
	"country" text,
	"headline" text DEFAULT '' NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"woman_confirmed" boolean DEFAULT false NOT NULL,
	"store_account_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"support_code" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"deletion_requested_at" timestamp (3) with time zone,
	"search" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(search_words(array[display_name]))) STORED,
	CONSTRAINT "users_googleSub_unique" UNIQUE("google_sub"),
	CONSTRAINT "users_storeAccountId_unique" UNIQUE("store_account_id"),
	CONSTRAINT "users_supportCode_unique" UNIQUE("support_code")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	CONSTRAINT "comments_userId_clientId_unique" UNIQUE("user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"post_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "likes_post_id_user_id_pk" PRIMARY KEY("post_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"image_keys" text[] DEFAULT '{}' NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"state" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	CONSTRAINT "posts_userId_clientId_unique" UNIQUE("user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reporter_id" uuid,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_targetId_reporterId_unique" UNIQUE("target_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "renewal_stops" (
	"purchase_token" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone,
	"attempts" integer DEFAULT 0 NOT NULL,
	"settled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "files" (
	"key" text PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"size" bigint,
	"uploader_id" uuid,
	"purpose" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"review_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"user_id" uuid,
	"cover_note" text NOT NULL,
	"cv_url" text,
	"portfolio_url" text,
	"reply_email" text,
	"profile" jsonb,
	"status" text DEFAULT 'submitted' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "applications_jobId_userId_unique" UNIQUE("job_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"external_id" text,
	"title" text NOT NULL,
	"company" text NOT NULL,
	"description" text NOT NULL,
	"mode" text NOT NULL,
	"type" text NOT NULL,
	"flexible" boolean NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"pay_min" integer,
	"pay_max" integer,
	"currency" text NOT NULL,
	"pay_period" text,
	"deadline" date,
	"passed_deadline" date,
	"open" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"listed_at" timestamp (3) with time zone GENERATED ALWAYS AS (case when open and (passed_deadline = deadline) is not true then created_at end) STORED,
	"search" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(search_words(array[title] || skills) || search_facets('mode', array[mode]) || search_facets('type', array[type]) || search_facets('flexible', array[flexible::text]) || search_facets('skill', skills))) STORED,
	CONSTRAINT "jobs_externalId_unique" UNIQUE("external_id")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"category" text NOT NULL,
	"level" text NOT NULL,
	"minutes" integer NOT NULL,
	"skills" text[] DEFAULT '{}' NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"search" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(search_words(array[title, summary, category] || skills) || search_facets('category', array[category]) || search_facets('level', array[level]))) STORED
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"completed_lesson_ids" uuid[] DEFAULT '{}' NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"active_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "enrollments_courseId_userId_unique" UNIQUE("course_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"media_key" text,
	"body" text,
	"minutes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "live_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"host_id" uuid,
	"title" text NOT NULL,
	"topic" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"capacity" integer NOT NULL,
	"seats_taken" integer DEFAULT 0 NOT NULL,
	"recording_key" text,
	"chat_room_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"state" text DEFAULT 'scheduled' NOT NULL,
	"streaming" boolean DEFAULT false NOT NULL,
	"chat_position" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "live_sessions_chatRoomId_unique" UNIQUE("chat_room_id")
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"joined_at" timestamp (3) with time zone,
	CONSTRAINT "registrations_session_id_user_id_pk" PRIMARY KEY("session_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "local_purchases" (
	"purchase_token" text PRIMARY KEY NOT NULL,
	"store_account_id" uuid,
	"product_id" text NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"acknowledged" boolean DEFAULT false NOT NULL,
	"bought_at" timestamp (3) with time zone NOT NULL,
	"refunded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "local_switches" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"topic" text NOT NULL,
	"body" text,
	"media_key" text,
	"minutes" integer NOT NULL,
	"published_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"search" "tsvector" GENERATED ALWAYS AS (array_to_tsvector(search_words(array[title, topic]) || search_facets('kind', array[kind]))) STORED
);
--> statement-breakpoint
CREATE TABLE "saved_items" (
	"user_id" uuid NOT NULL,
	"media_item_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "saved_items_media_item_id_user_id_pk" PRIMARY KEY("media_item_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "bookmarks" (
	"name" text PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	"signing_key" text NOT NULL,
	"catalogue_version" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"reset_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "task_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"ran_at" timestamp (3) with time zone NOT NULL,
	"succeeded_at" timestamp (3) with time zone,
	"failure" text
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"question_id" uuid NOT NULL,
	"expert_id" uuid,
	"body" text NOT NULL,
	"helpful" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "answers_questionId_unique" UNIQUE("question_id")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"topic" text NOT NULL,
	"anonymous" boolean NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"claimed_by" uuid,
	"claimed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "questions_userId_clientId_unique" UNIQUE("user_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "subscription_checks" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "subscription_checks_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"subscription_id" uuid,
	"token_tail" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"trigger" text NOT NULL,
	"outcome" text NOT NULL,
	"store_said" text NOT NULL,
	"state_before" text,
	"state_after" text,
	"expiry_before" timestamp (3) with time zone,
	"expiry_after" timestamp (3) with time zone,
	"admin_id" uuid
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"purchase_token" text NOT NULL,
	"product_id" text NOT NULL,
	"plan_id" text,
	"order_id" text,
	"store_state" text NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"auto_renews" boolean NOT NULL,
	"linked_token" text,
	"replaced" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"answer_ticket" bigint NOT NULL,
	"refund_ticket" bigint DEFAULT 0 NOT NULL,
	"check_due_at" timestamp (3) with time zone,
	"failed_checks" integer DEFAULT 0 NOT NULL,
	"expiry_asked_at" timestamp (3) with time zone,
	"expiry_ask_open" boolean DEFAULT false NOT NULL,
	"acknowledge_due_at" timestamp (3) with time zone,
	"acknowledge_attempts" integer DEFAULT 0 NOT NULL,
	"acknowledged" boolean DEFAULT false NOT NULL,
	CONSTRAINT "subscriptions_purchaseToken_unique" UNIQUE("purchase_token")
);
--> statement-breakpoint
CREATE TABLE "unverified_tokens" (
	"user_id" uuid NOT NULL,
	"purchase_token" text NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "unverified_tokens_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sent_at" timestamp (3) with time zone NOT NULL,
	"retry_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "unverified_tokens_user_id_purchase_token_pk" PRIMARY KEY("user_id","purchase_token")
);
--> statement-breakpoint
ALTER TABLE "logins" ADD CONSTRAINT "logins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_links" ADD CONSTRAINT "sign_in_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_session_id_live_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."live_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "live_sessions" ADD CONSTRAINT "live_sessions_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_session_id_live_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."live_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "local_purchases" ADD CONSTRAINT "local_purchases_store_account_id_users_store_account_id_fk" FOREIGN KEY ("store_account_id") REFERENCES "public"."users"("store_account_id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_items" ADD CONSTRAINT "saved_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_items" ADD CONSTRAINT "saved_items_media_item_id_media_items_id_fk" FOREIGN KEY ("media_item_id") REFERENCES "public"."media_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_expert_id_users_id_fk" FOREIGN KEY ("expert_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_claimed_by_users_id_fk" FOREIGN KEY ("claimed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_checks" ADD CONSTRAINT "subscription_checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_checks" ADD CONSTRAINT "subscription_checks_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unverified_tokens" ADD CONSTRAINT "unverified_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "logins_user_id_index" ON "logins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "logins_expires_at_index" ON "logins" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_by_email" ON "users" USING btree (lower("email") text_pattern_ops);--> statement-breakpoint
CREATE INDEX "users_created_at_id_index" ON "users" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_search_index" ON "users" USING gin ("search") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "users_role_created_at_id_index" ON "users" USING btree ("role","created_at","id") WHERE "users"."role" <> 'member';--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("created_at","id") WHERE "users"."suspended_at" is not null;--> statement-breakpoint
CREATE INDEX "users_deletion_requested_at_index" ON "users" USING btree ("deletion_requested_at") WHERE "users"."deletion_requested_at" is not null;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_blocker_id_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_user_id_created_at_id_index" ON "comments" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "likes_user_id_index" ON "likes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "posts_image_keys_index" ON "posts" USING gin ("image_keys");--> statement-breakpoint
CREATE INDEX "posts_user_id_created_at_id_index" ON "posts" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_created_at_id_index" ON "posts" USING btree ("created_at","id") WHERE "posts"."state" <> 'deleted';--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_created_at_id_index" ON "reports" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "reports_target_type_created_at_id_index" ON "reports" USING btree ("target_type","created_at","id");--> statement-breakpoint
CREATE INDEX "renewal_stops_due_at_index" ON "renewal_stops" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "files_review_at_index" ON "files" USING btree ("review_at");--> statement-breakpoint
CREATE INDEX "files_uploader_id_index" ON "files" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "applications_job_id_created_at_id_index" ON "applications" USING btree ("job_id","created_at","id");--> statement-breakpoint
CREATE INDEX "applications_user_id_created_at_id_index" ON "applications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_listed_at_id_index" ON "jobs" USING btree ("listed_at","id");--> statement-breakpoint
CREATE INDEX "jobs_deadline_index" ON "jobs" USING btree ("deadline") WHERE listed_at is not null;--> statement-breakpoint
CREATE INDEX "jobs_search_index" ON "jobs" USING gin ("search") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "jobs_created_at_id_index" ON "jobs" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "courses_created_at_id_index" ON "courses" USING btree ("created_at","id") WHERE "courses"."published";--> statement-breakpoint
CREATE INDEX "courses_category_index" ON "courses" USING btree ("category") WHERE "courses"."published";--> statement-breakpoint
CREATE INDEX "courses_search_index" ON "courses" USING gin ("search") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "all_courses_by_age" ON "courses" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "enrollments_user_id_active_at_id_index" ON "enrollments" USING btree ("user_id","active_at","id");--> statement-breakpoint
CREATE INDEX "lessons_course_id_order_index" ON "lessons" USING btree ("course_id","order");--> statement-breakpoint
CREATE INDEX "lessons_media_key_minutes_index" ON "lessons" USING btree ("media_key","minutes");--> statement-breakpoint
CREATE UNIQUE INDEX "chat_messages_session_id_position_index" ON "chat_messages" USING btree ("session_id","position");--> statement-breakpoint
CREATE INDEX "chat_messages_user_id_index" ON "chat_messages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "live_sessions_upcoming" ON "live_sessions" USING btree ("starts_at","id") WHERE state in ('scheduled', 'live');--> statement-breakpoint
CREATE INDEX "live_sessions_state_starts_at_id_index" ON "live_sessions" USING btree ("state","starts_at","id");--> statement-breakpoint
CREATE INDEX "live_sessions_recording_key_index" ON "live_sessions" USING btree ("recording_key");--> statement-breakpoint
CREATE INDEX "live_sessions_host_id_state_index" ON "live_sessions" USING btree ("host_id","state");--> statement-breakpoint
CREATE INDEX "registrations_user_id_index" ON "registrations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "local_purchases_store_account_id_index" ON "local_purchases" USING btree ("store_account_id");--> statement-breakpoint
CREATE INDEX "media_items_published_at_id_index" ON "media_items" USING btree ("published_at","id");--> statement-breakpoint
CREATE INDEX "media_items_media_key_minutes_index" ON "media_items" USING btree ("media_key","minutes");--> statement-breakpoint
CREATE INDEX "media_items_search_index" ON "media_items" USING gin ("search") WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "media_items_created_at_id_index" ON "media_items" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "saved_items_user_id_created_at_media_item_id_index" ON "saved_items" USING btree ("user_id","created_at","media_item_id");--> statement-breakpoint
CREATE INDEX "answers_expert_id_index" ON "answers" USING btree ("expert_id");--> statement-breakpoint
CREATE INDEX "questions_user_id_created_at_id_index" ON "questions" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_claimed_by_index" ON "questions" USING btree ("claimed_by");--> statement-breakpoint
CREATE INDEX "questions_created_at_id_index" ON "questions" USING btree ("created_at","id") WHERE "questions"."state" <> 'removed';--> statement-breakpoint
CREATE INDEX "questions_in_inbox" ON "questions" USING btree ("created_at","id") WHERE "questions"."state" in ('open', 'claimed');--> statement-breakpoint
CREATE INDEX "subscription_checks_user_id_id_index" ON "subscription_checks" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "subscription_checks_at_index" ON "subscription_checks" USING btree ("at");--> statement-breakpoint
CREATE INDEX "subscription_checks_admin_id_index" ON "subscription_checks" USING btree ("admin_id") WHERE "subscription_checks"."admin_id" is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_check_due_at_index" ON "subscriptions" USING btree ("check_due_at");--> statement-breakpoint
CREATE INDEX "subscriptions_by_first_order" ON "subscriptions" USING btree (upper(split_part("order_id", '..', 1)));--> statement-breakpoint
CREATE INDEX "subscriptions_linked_token_index" ON "subscriptions" USING btree ("linked_token") WHERE "subscriptions"."linked_token" is not null;--> statement-breakpoint
CREATE INDEX "subscriptions_acknowledge_due_at_index" ON "subscriptions" USING btree ("acknowledge_due_at") WHERE "subscriptions"."acknowledge_due_at" is not null;--> statement-breakpoint
CREATE INDEX "unverified_tokens_purchase_token_index" ON "unverified_tokens" USING btree ("purchase_token");--> statement-breakpoint
CREATE INDEX "unverified_tokens_retry_at_index" ON "unverified_tokens" USING btree ("retry_at");