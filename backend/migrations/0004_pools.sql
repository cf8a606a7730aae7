-- Rates are whole parts per million, so that premiums come out exact.
CREATE TABLE loss_rates (
  category text PRIMARY KEY,
  loss_rate_ppm integer NOT NULL CHECK (loss_rate_ppm BETWEEN 1 AND 1000000)
);

INSERT INTO loss_rates (category, loss_rate_ppm) VALUES
  ('electronics', 120000),
  ('eyewear', 100000),
  ('instruments', 60000),
  ('bicycles', 90000),
  ('jewellery', 50000),
  ('other', 100000);

CREATE TABLE pools (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (char_length(name) BETWEEN 3 AND 60),
  description text NOT NULL CHECK (char_length(description) <= 500),
  organizer_id uuid NOT NULL REFERENCES users,
  members_may_invite boolean NOT NULL DEFAULT false,

  category text NOT NULL REFERENCES loss_rates,
  cover_cap bigint NOT NULL CHECK (cover_cap > 0),
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  period_months integer NOT NULL CHECK (period_months IN (3, 6, 12)),
  time_zone text NOT NULL,
  terms jsonb NOT NULL CHECK (terms ?& ARRAY['covered', 'excluded', 'evidence']),

  -- The quote of the day on which the pool was created.
  loss_rate_ppm integer NOT NULL CHECK (loss_rate_ppm > 0),
  loading_ppm integer NOT NULL CHECK (loading_ppm >= 0),
  min_members integer NOT NULL CHECK (min_members >= 5),
  target_members integer CHECK (target_members > min_members),

  status text NOT NULL DEFAULT 'forming'
    CHECK (status IN ('forming', 'active', 'closing', 'closed', 'cancelled')),
  created_at timestamptz NOT NULL,
  forming_deadline timestamptz NOT NULL,
  start_at timestamptz,
  end_at timestamptz CHECK (end_at > start_at),
  ended_early boolean NOT NULL DEFAULT false,
  finished_at timestamptz CHECK ((finished_at IS NOT NULL) = (status IN ('closed', 'cancelled'))),

  renewal_of uuid UNIQUE REFERENCES pools,
  -- A renewal waits for the period before it to end.
  earliest_start_at timestamptz CHECK (earliest_start_at <= start_at),

  steps_done text[] NOT NULL DEFAULT '{}',
  -- Nothing in the pool, its claims included, falls due before this.
  next_due_at timestamptz,

  paid_members integer NOT NULL DEFAULT 0 CHECK (paid_members >= 0),
  fund_balance bigint NOT NULL DEFAULT 0 CHECK (fund_balance >= 0),
  paid_out bigint NOT NULL DEFAULT 0 CHECK (paid_out >= 0),
  reserved bigint NOT NULL DEFAULT 0 CHECK (reserved >= 0),

  CONSTRAINT pools_period_once_started CHECK (
    num_nulls(start_at, end_at) = CASE WHEN status IN ('forming', 'cancelled') THEN 2 ELSE 0 END
  )
);

CREATE INDEX pools_due ON pools (next_due_at) WHERE next_due_at IS NOT NULL;
CREATE INDEX pools_organizer ON pools (organizer_id);

-- Everyone in here may read the pool. The organizer's role follows from pools.organizer_id.
CREATE TABLE memberships (
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  pool_id uuid NOT NULL REFERENCES pools,
  user_id uuid NOT NULL REFERENCES users,
  joined_at timestamptz NOT NULL,
  -- Tells who came first even where several joined at one instant.
  join_order bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  invite_id uuid,
  premium_due bigint NOT NULL DEFAULT 0 CHECK (premium_due >= 0),
  premium_paid bigint NOT NULL DEFAULT 0 CHECK (premium_paid >= 0),
  payment_status text NOT NULL DEFAULT 'pending'
    CHECK (payment_status IN ('pending', 'paid', 'failed', 'refunded')),
  refund_amount bigint CHECK (refund_amount >= 0),
  PRIMARY KEY (pool_id, user_id)
);

CREATE INDEX memberships_pool ON memberships (pool_id, join_order);
CREATE INDEX memberships_user ON memberships (user_id, join_order);

-- An ended membership moves here, so the id that the payment provider knows still names someone.
CREATE TABLE past_memberships (
  id uuid PRIMARY KEY,
  pool_id uuid NOT NULL REFERENCES pools,
  user_id uuid NOT NULL REFERENCES users,
  joined_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  cause text NOT NULL CHECK (cause IN ('left', 'removed', 'lapsed'))
);

CREATE INDEX past_memberships_user ON past_memberships (user_id, pool_id);

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE CHECK (char_length(code) = 8),
  pool_id uuid NOT NULL REFERENCES pools,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  issue_order bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  expires_at timestamptz NOT NULL,
  uses integer NOT NULL CHECK (uses > 0),
  uses_left integer NOT NULL CHECK (uses_left BETWEEN 0 AND uses),
  revoked_at timestamptz,
  -- A personal invite is mailed to one address, which is kept only while the invite can be used.
  personal boolean NOT NULL CHECK (NOT personal OR uses = 1),
  email text CHECK (email IS NULL OR (personal AND uses_left = 1 AND revoked_at IS NULL)),
  reminded boolean NOT NULL DEFAULT false
);

CREATE INDEX invites_pool ON invites (pool_id, personal, issue_order);
CREATE INDEX invites_creator ON invites (created_by, created_at);
CREATE UNIQUE INDEX invites_email ON invites (email, pool_id) WHERE email IS NOT NULL;

ALTER TABLE memberships ADD FOREIGN KEY (invite_id) REFERENCES invites;

-- When the organizer last reminded those who have not paid.
CREATE TABLE payment_reminders (
  pool_id uuid PRIMARY KEY REFERENCES pools,
  sent_at timestamptz NOT NULL
);
