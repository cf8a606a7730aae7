-- News takes its ids from other rows, and neither a pool's row nor a user's is ever deleted. So these
-- keys guard nothing, while each costs a lookup and a row lock for every recipient.
ALTER TABLE activity
  DROP CONSTRAINT activity_pool_id_fkey,
  DROP CONSTRAINT activity_recipient_id_fkey,
  DROP CONSTRAINT activity_hidden_from_id_fkey,
  DROP CONSTRAINT activity_actor_id_fkey,
  DROP CONSTRAINT activity_member_id_fkey;
