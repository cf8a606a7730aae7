-- The id is that of the last mandate to become active. The status is "active" while that one
-- lasts, and otherwise that of the latest attempt.
ALTER TABLE users
  ADD mandate_id text,
  ADD mandate_status text NOT NULL DEFAULT 'none'
    CHECK (mandate_status IN ('none', 'pending', 'active', 'failed')),
  ADD CONSTRAINT users_active_mandate_known CHECK (
    mandate_status <> 'active' OR mandate_id IS NOT NULL
  );

-- Mandates, charges and transfers are recorded before the provider is called. The id of a mandate
-- or charge is that call's idempotency key, and provider_id stays null until an answer arrives.
CREATE TABLE mandates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'active', 'failed')),
  provider_id text,
  return_path text NOT NULL,
  approval_url text,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

CREATE INDEX mandates_user ON mandates (user_id, created_at);
CREATE UNIQUE INDEX mandates_one_pending ON mandates (user_id) WHERE status = 'pending';

CREATE TABLE charges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  pool_id uuid NOT NULL REFERENCES pools,
  user_id uuid NOT NULL REFERENCES users,
  -- No foreign key: a charge is followed to its end even if the member leaves meanwhile.
  membership_id uuid NOT NULL,
  amount bigint NOT NULL CHECK (amount > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'paid', 'failed')),
  accepted_terms jsonb NOT NULL,
  begun_while_forming boolean NOT NULL,
  -- Null while the charge waits for a mandate. From then on the order never changes.
  mandate_id text,
  provider_id text,
  created_at timestamptz NOT NULL,
  CONSTRAINT charges_paid_on_providers_word CHECK (status <> 'paid' OR provider_id IS NOT NULL)
);

CREATE INDEX charges_user ON charges (user_id);
CREATE INDEX charges_pending ON charges (pool_id, user_id) WHERE status = 'pending';

CREATE TABLE items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  pool_id uuid NOT NULL REFERENCES pools,
  owner_id uuid NOT NULL REFERENCES users,
  -- Empty once the owner's account is deleted.
  name text NOT NULL CHECK (char_length(name) <= 80),
  serial_number text CHECK (char_length(serial_number) BETWEEN 1 AND 60),
  photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) <= 4),
  declared_value bigint NOT NULL CHECK (declared_value > 0),
  premium bigint NOT NULL CHECK (premium > 0),
  paid_at timestamptz,
  -- Null until the item is paid and its pool has started.
  covered_from timestamptz CHECK (covered_from IS NULL OR paid_at IS NOT NULL),
  -- A higher value of a paid item, which waits for the difference to be paid.
  raised_value bigint CHECK (raised_value > declared_value),
  raised_premium bigint CHECK (raised_premium > premium),
  amount_due bigint NOT NULL GENERATED ALWAYS AS (
    CASE WHEN paid_at IS NULL THEN premium ELSE coalesce(raised_premium - premium, 0) END
  ) STORED,
  -- The pending charge that collects amount_due.
  charge_id uuid REFERENCES charges,
  payment_failed boolean NOT NULL DEFAULT false,
  -- The same thing in the pool that this one's renews.
  carried_from_id uuid REFERENCES items ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  CONSTRAINT items_raise_whole CHECK (
    num_nulls(raised_value, raised_premium) = 2
    OR num_nulls(raised_value, raised_premium, paid_at) = 0
  ),
  CONSTRAINT items_charged_only_if_due CHECK (
    amount_due > 0 OR (charge_id IS NULL AND NOT payment_failed)
  )
);

CREATE INDEX items_pool ON items (pool_id, owner_id);
CREATE INDEX items_owner ON items (owner_id);
CREATE INDEX items_charge ON items (charge_id) WHERE charge_id IS NOT NULL;
CREATE INDEX items_carried_from ON items (carried_from_id) WHERE carried_from_id IS NOT NULL;
CREATE INDEX items_photos ON items USING gin (photo_ids);

-- Money that has left a fund: a claim's payout, a premium given back, or a share of the surplus.
CREATE TABLE transfers (
  id uuid PRIMARY KEY,
  pool_id uuid NOT NULL REFERENCES pools,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('payout', 'refund', 'surplus')),
  claim_id uuid CHECK ((claim_id IS NOT NULL) = (kind = 'payout')),
  amount bigint NOT NULL CHECK (amount > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'paid', 'failed')),
  -- These three describe the current attempt. A retry after a failure replaces them.
  attempt_key uuid NOT NULL DEFAULT gen_random_uuid(),
  mandate_id text CHECK (mandate_id IS NOT NULL OR status = 'paid'),
  provider_id text,
  created_at timestamptz NOT NULL,
  paid_at timestamptz CHECK ((paid_at IS NOT NULL) = (status = 'paid')),
  CONSTRAINT transfers_paid_on_providers_word CHECK (status <> 'paid' OR provider_id IS NOT NULL)
);

CREATE INDEX transfers_user ON transfers (user_id, created_at, id);
CREATE INDEX transfers_claim ON transfers (claim_id) WHERE claim_id IS NOT NULL;
CREATE INDEX transfers_owed ON transfers (pool_id, user_id) WHERE status <> 'paid';

-- Each entry takes one amount from one account and adds it to another, so it cannot be out of
-- balance. "member" is the person's own bank account; "in_flight" has left the fund but not arrived.
CREATE TABLE ledger_entries (
  pool_id uuid NOT NULL REFERENCES pools,
  position integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('premium', 'payout', 'refund', 'surplus', 'arrival')),
  from_account text NOT NULL GENERATED ALWAYS AS (
    CASE kind WHEN 'premium' THEN 'member' WHEN 'arrival' THEN 'in_flight' ELSE 'fund' END
  ) STORED,
  to_account text NOT NULL GENERATED ALWAYS AS (
    CASE kind WHEN 'premium' THEN 'fund' WHEN 'arrival' THEN 'member' ELSE 'in_flight' END
  ) STORED,
  amount bigint NOT NULL CHECK (amount > 0),
  fund_change bigint NOT NULL,
  fund_balance bigint NOT NULL CONSTRAINT ledger_no_overdraft CHECK (fund_balance >= 0),
  user_id uuid NOT NULL REFERENCES users,
  charge_id uuid UNIQUE REFERENCES charges CHECK ((charge_id IS NOT NULL) = (kind = 'premium')),
  transfer_id uuid REFERENCES transfers CHECK ((transfer_id IS NULL) = (kind = 'premium')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (pool_id, position),
  UNIQUE (transfer_id, to_account)
);

CREATE INDEX ledger_fund_movements ON ledger_entries (pool_id, position) WHERE kind <> 'arrival';
CREATE INDEX ledger_user ON ledger_entries (user_id, created_at, pool_id, position)
  WHERE kind <> 'arrival';

-- Two writers who both skipped the pool's lock would take the same position, and one would fail.
CREATE FUNCTION continue_ledger() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  previous ledger_entries;
BEGIN
  SELECT * INTO previous FROM ledger_entries
  WHERE pool_id = NEW.pool_id ORDER BY position DESC LIMIT 1;

  NEW.position := coalesce(previous.position, 0) + 1;
  NEW.fund_change := NEW.amount * CASE NEW.kind WHEN 'premium' THEN 1 WHEN 'arrival' THEN 0 ELSE -1 END;
  NEW.fund_balance := coalesce(previous.fund_balance, 0) + NEW.fund_change;
  RETURN NEW;
END $$;

CREATE TRIGGER ledger_continues BEFORE INSERT ON ledger_entries
  FOR EACH ROW EXECUTE FUNCTION continue_ledger();

CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The ledger is append-only';
END $$;

CREATE TRIGGER ledger_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_ledger_change();
