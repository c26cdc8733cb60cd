-- Cached pages are keyed by this version. It commits with the change, whoever makes it.
CREATE FUNCTION raise_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE installation SET catalogue_version = catalogue_version + 1;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER catalogue_changed BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON courses
  FOR EACH STATEMENT EXECUTE FUNCTION raise_catalogue_version();
--> statement-breakpoint
CREATE TRIGGER catalogue_changed BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON lessons
  FOR EACH STATEMENT EXECUTE FUNCTION raise_catalogue_version();
--> statement-breakpoint
CREATE TRIGGER catalogue_changed BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON jobs
  FOR EACH STATEMENT EXECUTE FUNCTION raise_catalogue_version();
--> statement-breakpoint
CREATE TRIGGER catalogue_changed BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON media_items
  FOR EACH STATEMENT EXECUTE FUNCTION raise_catalogue_version();
--> statement-breakpoint
-- Tells every server's chat rooms what to read again: a kind, and the id in the named column.
CREATE FUNCTION tell_chat_rooms() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('chat', TG_ARGV[0] || ' ' || (to_jsonb(OLD) ->> TG_ARGV[1]));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER room_changed AFTER UPDATE OF state, streaming, chat_position, starts_at ON live_sessions
  FOR EACH ROW EXECUTE FUNCTION tell_chat_rooms('session', 'id');
--> statement-breakpoint
CREATE TRIGGER right_changed AFTER UPDATE OF role, suspended_at, deletion_requested_at ON users
  FOR EACH ROW EXECUTE FUNCTION tell_chat_rooms('user', 'id');
--> statement-breakpoint
CREATE TRIGGER right_changed AFTER DELETE ON logins
  FOR EACH ROW EXECUTE FUNCTION tell_chat_rooms('user', 'user_id');
--> statement-breakpoint
CREATE TRIGGER right_changed AFTER DELETE ON registrations
  FOR EACH ROW EXECUTE FUNCTION tell_chat_rooms('user', 'user_id');
--> statement-breakpoint
CREATE TRIGGER right_changed AFTER UPDATE OF store_state ON subscriptions
  FOR EACH ROW WHEN (OLD.store_state <> NEW.store_state) EXECUTE FUNCTION tell_chat_rooms('user', 'user_id');
