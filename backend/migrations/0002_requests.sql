-- The first answer to each Idempotency-Key.
CREATE TABLE request_records (
  user_id uuid NOT NULL REFERENCES users,
  key_hash bytea NOT NULL,
  request_hash bytea NOT NULL,
  sealed_reply bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, key_hash)
);

-- rate-limiter-flexible sets these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
