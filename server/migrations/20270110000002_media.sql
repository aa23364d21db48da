-- One row per stored JPEG. The row is inserted before the object and deleted after it.
CREATE TABLE media (
    key uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL between the deletion of the account and the deletion of the object.
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    -- NULL while a row references the key. Once it has passed, the object is neither served nor
    -- attachable, and the sweep deletes it.
    expires_at timestamptz
);
CREATE INDEX ON media (owner_id);
CREATE INDEX ON media (expires_at) WHERE expires_at IS NOT NULL;

-- Maintains media.expires_at for the column that the trigger argument names, also during a cascade.
-- A key has at most one reference: attaching a referenced or expired key violates media_attachable.
CREATE FUNCTION track_media_reference() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    old_key uuid := to_jsonb(OLD) ->> TG_ARGV[0];
    new_key uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
    IF old_key IS NOT DISTINCT FROM new_key THEN
        RETURN NULL;
    END IF;
    UPDATE media SET expires_at = now() WHERE key = old_key AND expires_at IS NULL;
    IF new_key IS NOT NULL THEN
        UPDATE media SET expires_at = NULL WHERE key = new_key AND expires_at > clock_timestamp();
        IF NOT FOUND THEN
            RAISE check_violation USING
                MESSAGE = 'media key is expired or already referenced',
                CONSTRAINT = 'media_attachable';
        END IF;
    END IF;
    RETURN NULL;
END
$$;
