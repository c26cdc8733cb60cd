CREATE TABLE "census" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL,
	"standings" jsonb NOT NULL
);--> statement-breakpoint
CREATE INDEX "users_by_prefix" ON "users" USING gin (search_prefixes(search)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "jobs_by_prefix" ON "jobs" USING gin (search_prefixes(search)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "courses_by_prefix" ON "courses" USING gin (search_prefixes(search)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
CREATE INDEX "media_items_by_prefix" ON "media_items" USING gin (search_prefixes(search)) WITH (gin_pending_list_limit=256);--> statement-breakpoint
-- Last, since a drop also stops other servers reading the table until the migration ends.
DROP INDEX "users_search_index";--> statement-breakpoint
DROP INDEX "jobs_search_index";--> statement-breakpoint
DROP INDEX "courses_search_index";--> statement-breakpoint
DROP INDEX "media_items_search_index";
