CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Taken under the pool's lock, so a pool's posts become visible in this order.
  position bigint GENERATED ALWAYS AS IDENTITY,
  pool_id uuid NOT NULL REFERENCES pools,
  author_id uuid NOT NULL REFERENCES users,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
  created_at timestamptz NOT NULL
);

CREATE INDEX posts_of_pool ON posts (pool_id, position);
CREATE INDEX posts_of_author ON posts (author_id);
