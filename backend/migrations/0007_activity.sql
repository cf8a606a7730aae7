-- News for a whole pool is one row with no recipient. Names are joined in when it is read.
CREATE TABLE activity (
  -- Only the random id leaves the server: gaps in `position` would tell of jurors' private news.
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL,
  pool_id uuid NOT NULL REFERENCES pools,
  recipient_id uuid REFERENCES users,
  hidden_from_id uuid REFERENCES users,
  actor_id uuid REFERENCES users,
  member_id uuid REFERENCES users,
  -- No foreign key, since news of an item outlives the item.
  item_id uuid,
  params jsonb NOT NULL CHECK (jsonb_typeof(params) = 'object'),
  path text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX activity_of_pool ON activity (pool_id, created_at, position)
  WHERE recipient_id IS NULL;
CREATE INDEX activity_of_recipient ON activity (recipient_id, created_at, position)
  WHERE recipient_id IS NOT NULL;

-- The sort key of the newest entry that each person has seen.
CREATE TABLE activity_marks (
  user_id uuid PRIMARY KEY REFERENCES users,
  created_at timestamptz NOT NULL,
  position bigint NOT NULL
);
