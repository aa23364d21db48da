CREATE TYPE face_shape AS ENUM ('oval', 'round', 'square', 'heart', 'oblong', 'diamond');
CREATE TYPE post_status AS ENUM ('visible', 'hidden', 'removed');
CREATE TYPE report_reason AS ENUM ('not_a_face', 'not_me', 'offensive', 'other');
CREATE TYPE report_state AS ENUM ('open', 'actioned', 'dismissed');
CREATE TYPE quota_kind AS ENUM ('share', 'twin_profile_write');

CREATE TABLE posts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Creation order, which the cursors use.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    author_id uuid NOT NULL,
    scan_id uuid NOT NULL,
    image_key uuid UNIQUE REFERENCES media,
    thumbnail_key uuid UNIQUE REFERENCES media,
    beauty_score smallint NOT NULL CHECK (beauty_score BETWEEN 0 AND 100),
    face_shape face_shape NOT NULL,
    status post_status NOT NULL,
    -- Outlives Make private, so the scan cannot be shared again.
    is_hidden_by_moderator boolean NOT NULL DEFAULT false,
    like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
    last_unliked_at timestamptz NOT NULL DEFAULT '-infinity',
    open_report_count integer NOT NULL DEFAULT 0 CHECK (open_report_count >= 0),
    -- An automatically hidden post stays queued when its reporters delete their accounts.
    is_queued boolean NOT NULL GENERATED ALWAYS AS (
        status <> 'removed' AND NOT is_hidden_by_moderator
        AND (open_report_count >= 3 OR status = 'hidden')
    ) STORED,
    -- Cleared by the sweep after 7 days, so the ranking index does not grow with the history.
    is_recent boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (author_id, scan_id) REFERENCES scans ON DELETE CASCADE,
    -- Deferred, because a new post takes over the reports of the removed one before replacing it.
    UNIQUE (author_id, scan_id) DEFERRABLE INITIALLY DEFERRED,
    CHECK (num_nulls(image_key, thumbnail_key) = CASE status WHEN 'removed' THEN 2 ELSE 0 END),
    CHECK (NOT (is_hidden_by_moderator AND status = 'visible'))
);
CREATE INDEX posts_new ON posts (sequence_number) WHERE status = 'visible';
-- The sweep reads this index too. Given one that starts with created_at, the planner would rank by
-- sorting the whole week.
CREATE INDEX posts_top ON posts (like_count, sequence_number, created_at) WHERE is_recent;
CREATE INDEX posts_queued ON posts (sequence_number) WHERE is_queued;
CREATE TRIGGER track_image_key AFTER INSERT OR DELETE OR UPDATE OF image_key ON posts
    FOR EACH ROW EXECUTE FUNCTION track_media_reference('image_key');
CREATE TRIGGER track_thumbnail_key AFTER INSERT OR DELETE OR UPDATE OF thumbnail_key ON posts
    FOR EACH ROW EXECUTE FUNCTION track_media_reference('thumbnail_key');

CREATE TABLE likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (post_id, user_id)
);
-- Without post_id, a feed that uses this index reads all of the viewer's likes for each post.
CREATE INDEX ON likes (user_id, post_id);

CREATE TABLE reports (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason report_reason NOT NULL,
    state report_state NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (post_id, reporter_id)
);
CREATE INDEX ON reports (reporter_id);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

-- A block applies in both directions.
CREATE VIEW excluded_users (viewer_id, user_id) AS
    SELECT blocker_id, blocked_id FROM blocks
    UNION ALL
    SELECT blocked_id, blocker_id FROM blocks;

CREATE TABLE twin_profiles (
    user_id uuid PRIMARY KEY,
    scan_id uuid NOT NULL,
    -- The transformed unit vector, never the raw embedding.
    embedding real[] NOT NULL CHECK (cardinality(embedding) = 128),
    thumbnail_key uuid NOT NULL UNIQUE REFERENCES media,
    consented_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    FOREIGN KEY (user_id, scan_id) REFERENCES scans ON DELETE CASCADE
);
CREATE INDEX ON twin_profiles (updated_at);
CREATE TRIGGER track_thumbnail_key AFTER INSERT OR DELETE OR UPDATE OF thumbnail_key ON twin_profiles
    FOR EACH ROW EXECUTE FUNCTION track_media_reference('thumbnail_key');

-- One row per write that counts towards a 24-hour limit. It outlives the post or profile.
CREATE TABLE quota_uses (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind quota_kind NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON quota_uses (user_id);
CREATE INDEX ON quota_uses (created_at);

-- Triggers maintain the counters, so they stay exact during cascades.

CREATE FUNCTION count_likes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        UPDATE posts SET like_count = like_count + 1 WHERE id = NEW.post_id;
    ELSE
        UPDATE posts SET like_count = like_count - 1, last_unliked_at = clock_timestamp()
        WHERE id = OLD.post_id;
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER count_likes AFTER INSERT OR DELETE ON likes
    FOR EACH ROW EXECUTE FUNCTION count_likes();

CREATE FUNCTION count_open_reports() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.state = 'open' THEN
        UPDATE posts SET open_report_count = open_report_count - 1 WHERE id = OLD.post_id;
    END IF;
    IF NEW.state = 'open' THEN
        UPDATE posts SET open_report_count = open_report_count + 1 WHERE id = NEW.post_id;
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER count_open_reports AFTER INSERT OR DELETE OR UPDATE ON reports
    FOR EACH ROW EXECUTE FUNCTION count_open_reports();

-- Locks the posts that an account deletion changes in ID order. Otherwise two deletions deadlock
-- when each user liked a post of the other.
CREATE FUNCTION lock_affected_posts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM FROM posts WHERE id = ANY (ARRAY(
        SELECT id FROM posts WHERE author_id = OLD.id
        UNION ALL SELECT post_id FROM likes WHERE user_id = OLD.id
        UNION ALL SELECT post_id FROM reports WHERE reporter_id = OLD.id
    )) ORDER BY id FOR UPDATE;
    RETURN OLD;
END
$$;
CREATE TRIGGER lock_affected_posts BEFORE DELETE ON users
    FOR EACH ROW EXECUTE FUNCTION lock_affected_posts();

-- Notifications, whose payloads are the variants of live::Change. PostgreSQL delivers them on
-- commit and merges the identical ones of a transaction.

CREATE FUNCTION notify_post_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    change_type text := CASE
        WHEN OLD.status IS NOT DISTINCT FROM NEW.status THEN NULL
        WHEN OLD.status = 'visible' THEN 'post_unavailable'
        WHEN NEW.status = 'visible' AND TG_OP = 'INSERT' THEN 'post_created'
        WHEN NEW.status = 'visible' THEN 'post_restored'
    END;
BEGIN
    IF change_type IS NOT NULL THEN
        PERFORM pg_notify('changes', json_build_object(
            'type', change_type,
            'post_id', coalesce(NEW.id, OLD.id),
            'author_id', coalesce(NEW.author_id, OLD.author_id)
        )::text);
    END IF;
    IF OLD.is_queued OR NEW.is_queued THEN
        PERFORM pg_notify('changes', '{"type": "moderation_changed"}');
    END IF;
    RETURN NULL;
END
$$;
CREATE TRIGGER notify_change AFTER INSERT OR DELETE OR UPDATE OF status, open_report_count ON posts
    FOR EACH ROW EXECUTE FUNCTION notify_post_change();

-- The first trigger argument is the change type; each further one names a user ID column.
CREATE FUNCTION notify_user_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_row jsonb := coalesce(to_jsonb(NEW), to_jsonb(OLD));
BEGIN
    PERFORM pg_notify(
        'changes', json_build_object('type', TG_ARGV[0], 'user_id', changed_row -> column_name)::text
    ) FROM unnest(TG_ARGV[1:]) AS column_name;
    RETURN NULL;
END
$$;
CREATE TRIGGER notify_change AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_user_change('access_changed', 'user_id');
CREATE TRIGGER notify_change AFTER UPDATE OF role ON users
    FOR EACH ROW EXECUTE FUNCTION notify_user_change('access_changed', 'id');
CREATE TRIGGER notify_change AFTER INSERT OR DELETE ON blocks
    FOR EACH ROW EXECUTE FUNCTION notify_user_change('access_changed', 'blocker_id', 'blocked_id');
CREATE TRIGGER notify_change AFTER INSERT OR DELETE OR UPDATE ON twin_profiles
    FOR EACH ROW EXECUTE FUNCTION notify_user_change('twin_profile_changed', 'user_id');
