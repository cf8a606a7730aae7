-- Other processes may be serving. Letting go of the locks and trying again avoids a deadlock.
SET LOCAL lock_timeout = '100ms';
DO $$ BEGIN
  LOOP
    BEGIN
      LOCK TABLE pools, users, activity;
      EXIT;
    EXCEPTION WHEN lock_not_available THEN
      PERFORM pg_sleep(0.5);
    END;
  END LOOP;
END $$;
SET LOCAL lock_timeout TO DEFAULT;

-- News takes its ids from other rows, and neither a pool's row nor a user's is ever deleted. So these
-- keys guard little, while each costs a lookup and a row lock for every recipient.
ALTER TABLE activity
  DROP CONSTRAINT activity_pool_id_fkey,
  DROP CONSTRAINT activity_recipient_id_fkey,
  DROP CONSTRAINT activity_hidden_from_id_fkey,
  DROP CONSTRAINT activity_actor_id_fkey,
  DROP CONSTRAINT activity_member_id_fkey;
