CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  -- Of the file and its Idempotency-Key, so that a repeated upload finds the first.
  request_digest bytea,
  -- A perceptual hash: pictures that look alike differ in few bits.
  fingerprint bit(256) NOT NULL,
  last_used_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (owner_id, request_digest)
);
