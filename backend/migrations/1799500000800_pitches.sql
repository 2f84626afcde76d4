CREATE TABLE pitches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  cohost_id uuid NOT NULL REFERENCES cohost_profiles,
  conversation_id uuid NOT NULL REFERENCES conversations,
  body text NOT NULL CHECK (char_length(body) <= 4000),
  services service_list NOT NULL,
  fee_model fee_model NOT NULL,
  fee_value numeric(8, 2) NOT NULL CHECK (fee_value > 0),
  available_from date NOT NULL,
  setup_fee numeric(8, 2) CHECK (setup_fee >= 0),
  notice_days integer CHECK (notice_days >= 0),
  is_cleaning_billed_separately boolean,
  estimated_monthly_hours numeric(5, 1) CHECK (estimated_monthly_hours > 0),
  status text NOT NULL DEFAULT 'sent'
    CHECK (status IN ('sent', 'read', 'declined', 'accepted', 'withdrawn', 'closed')),
  is_open boolean NOT NULL GENERATED ALWAYS AS (status IN ('sent', 'read')) STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  ended_at timestamptz(3)
);
CREATE UNIQUE INDEX one_open_pitch ON pitches (property_id, cohost_id) WHERE is_open;
CREATE INDEX ON pitches (property_id, created_at, id);
CREATE INDEX ON pitches (cohost_id, property_id);
CREATE INDEX ON pitches (cohost_id) WHERE status = 'accepted';

CREATE TABLE quote_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  cohost_id uuid NOT NULL REFERENCES cohost_profiles,
  conversation_id uuid NOT NULL REFERENCES conversations,
  note text NOT NULL CHECK (char_length(note) <= 4000),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON quote_requests (cohost_id, property_id);

-- Leads are computed on read from property_cards. A row stores only the stage and the reminder.
CREATE TABLE leads (
  cohost_id uuid NOT NULL REFERENCES cohost_profiles,
  property_id uuid NOT NULL REFERENCES properties,
  stage text NOT NULL DEFAULT 'new' CHECK (stage IN ('new', 'pitched', 'in_talks', 'won', 'lost')),
  remind_at timestamptz(3),
  notified_remind_at timestamptz(3), -- the remind_at value that the scheduler last sent
  PRIMARY KEY (cohost_id, property_id),
  CHECK (stage NOT IN ('won', 'lost') OR remind_at IS NULL)
);
CREATE INDEX ON leads (property_id);
CREATE INDEX ON leads (remind_at) WHERE remind_at IS DISTINCT FROM notified_remind_at;

ALTER TABLE pitches ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON pitches TO pinekey_app;
CREATE POLICY select_as_participant ON pitches FOR SELECT
  USING (cohost_id = (SELECT current_cohost_id()) OR property_id IN (SELECT id FROM own_properties));

ALTER TABLE quote_requests ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON quote_requests TO pinekey_app;
CREATE POLICY select_as_participant ON quote_requests FOR SELECT
  USING (cohost_id = (SELECT current_cohost_id()) OR property_id IN (SELECT id FROM own_properties));

ALTER TABLE leads ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON leads TO pinekey_app;
CREATE POLICY select_own ON leads FOR SELECT USING (cohost_id = (SELECT current_cohost_id()));
