-- "Paid" is not stored: it is an approved claim whose transfers have all arrived.
CREATE TABLE claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  pool_id uuid NOT NULL REFERENCES pools,
  item_id uuid NOT NULL REFERENCES items,
  claimant_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('loss', 'theft', 'damage')),
  incident_date date NOT NULL,
  -- Here and below, text is emptied when its author's account is deleted.
  description text NOT NULL CHECK (description = '' OR char_length(description) BETWEEN 20 AND 2000),
  police_reference text CHECK (char_length(police_reference) BETWEEN 1 AND 60),
  amount_requested bigint NOT NULL CHECK (amount_requested > 0),
  full_payout bigint NOT NULL CHECK (full_payout BETWEEN 0 AND amount_requested),
  appeal_of uuid UNIQUE REFERENCES claims,
  appeal_reason text CHECK (char_length(appeal_reason) <= 2000),
  created_at timestamptz NOT NULL,

  status text NOT NULL DEFAULT 'in_review'
    CHECK (status IN ('in_review', 'escalated', 'approved', 'denied', 'withdrawn')),
  juror_count integer NOT NULL CHECK (juror_count BETWEEN 0 AND 5),
  approvals integer NOT NULL DEFAULT 0 CHECK (approvals >= 0),
  denials integer NOT NULL DEFAULT 0 CHECK (denials >= 0),
  vote_deadline timestamptz NOT NULL,
  reminded boolean NOT NULL DEFAULT false,
  extended_at timestamptz,
  escalated_at timestamptz CHECK (status <> 'escalated' OR escalated_at IS NOT NULL),

  decided_at timestamptz CHECK ((decided_at IS NULL) = (status IN ('in_review', 'escalated'))),
  decided_by text CHECK (decided_by IN ('jury', 'organizer', 'own_claim_rule', 'votes_cast')),
  deciding_organizer_id uuid REFERENCES users CHECK (deciding_organizer_id <> claimant_id),
  organizer_reason text CHECK (char_length(organizer_reason) <= 1000),
  withdrawal_reason text CHECK (char_length(withdrawal_reason) <= 1000),
  payout bigint CHECK (payout BETWEEN 0 AND full_payout),

  -- Whether the claim stands in the way of filing the same incident again.
  bars_refiling boolean NOT NULL GENERATED ALWAYS AS (
    status = 'denied' OR (status = 'withdrawn' AND approvals + denials > 0)
  ) STORED,
  CONSTRAINT claims_one_vote_per_seat CHECK (approvals + denials <= juror_count),
  CONSTRAINT claims_paid_only_if_approved CHECK ((payout IS NOT NULL) = (status = 'approved')),
  CONSTRAINT claims_decider_known CHECK (
    (decided_by IS NOT NULL) = (status IN ('approved', 'denied'))
  )
);

CREATE INDEX claims_pool ON claims (pool_id, position);
CREATE INDEX claims_item ON claims (item_id, position);
CREATE INDEX claims_claimant ON claims (claimant_id);
CREATE INDEX claims_deciding_organizer ON claims (deciding_organizer_id)
  WHERE deciding_organizer_id IS NOT NULL;
CREATE INDEX claims_undecided ON claims (pool_id) WHERE status IN ('in_review', 'escalated');
CREATE INDEX claims_short ON claims (pool_id, decided_at) WHERE payout < full_payout;
CREATE UNIQUE INDEX claims_one_open_per_item ON claims (item_id)
  WHERE status IN ('in_review', 'escalated');

ALTER TABLE transfers ADD FOREIGN KEY (claim_id) REFERENCES claims;

-- A vote has no time and no sequence number, so even this table does not tell who voted when.
CREATE TABLE jury_seats (
  claim_id uuid NOT NULL REFERENCES claims,
  -- Null once the juror's account is deleted.
  juror_id uuid REFERENCES users,
  decision text CHECK (decision IN ('approve', 'deny')),
  recused_at timestamptz,
  -- For the vote, or for standing aside.
  reason text CHECK (char_length(reason) BETWEEN 1 AND 1000),
  share_reason boolean NOT NULL DEFAULT false,
  UNIQUE (claim_id, juror_id),
  CONSTRAINT jury_seats_vote_or_recusal CHECK (decision IS NULL OR recused_at IS NULL),
  CONSTRAINT jury_seats_only_votes_shared CHECK (decision IS NOT NULL OR NOT share_reason)
);

CREATE INDEX jury_seats_juror ON jury_seats (juror_id);

CREATE TABLE claim_questions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  claim_id uuid NOT NULL REFERENCES claims,
  asked_by uuid REFERENCES users,
  body text NOT NULL CHECK (char_length(body) <= 1000),
  created_at timestamptz NOT NULL,
  answered_at timestamptz
);

CREATE INDEX claim_questions_claim ON claim_questions (claim_id);
CREATE INDEX claim_questions_asker ON claim_questions (asked_by);

-- What a claimant says after filing, in answer to a question or unasked.
CREATE TABLE claim_statements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  claim_id uuid NOT NULL REFERENCES claims,
  question_id uuid UNIQUE REFERENCES claim_questions,
  body text NOT NULL CHECK (char_length(body) <= 1000),
  created_at timestamptz NOT NULL
);

CREATE INDEX claim_statements_claim ON claim_statements (claim_id);

CREATE TABLE claim_photos (
  claim_id uuid NOT NULL REFERENCES claims,
  position bigint GENERATED ALWAYS AS IDENTITY,
  photo_id uuid NOT NULL REFERENCES photos ON DELETE CASCADE,
  -- Null for the photos that the claim was filed with.
  statement_id uuid REFERENCES claim_statements,
  -- Where in the pool the same picture had been seen when this one was added.
  matched_item_id uuid REFERENCES items,
  matched_claim_id uuid REFERENCES claims,
  PRIMARY KEY (claim_id, position)
);

CREATE INDEX claim_photos_photo ON claim_photos (photo_id);
CREATE INDEX claim_photos_matched_item ON claim_photos (matched_item_id)
  WHERE matched_item_id IS NOT NULL;
