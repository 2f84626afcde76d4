-- These tables hold owner_id, which a co-host must never select, so they have no grants.
-- Users read them through views and write them through functions.

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  owner_id uuid NOT NULL REFERENCES users,
  cohost_id uuid NOT NULL REFERENCES cohost_profiles,
  owner_shares_contact boolean NOT NULL DEFAULT false,
  cohost_shares_contact boolean NOT NULL DEFAULT false,
  last_sequence integer NOT NULL DEFAULT 0, -- messages.sequence of the latest message
  owner_read_sequence integer NOT NULL DEFAULT 0,
  cohost_read_sequence integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (property_id, cohost_id)
);
CREATE INDEX ON conversations (owner_id);
CREATE INDEX ON conversations (cohost_id);
ALTER TABLE conversations ENABLE ROW LEVEL SECURITY;

-- An owner's block covers all of that owner's properties. A co-host's block names the one
-- property that it was made from, so that it cannot link a private owner's properties.
CREATE TABLE blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  blocker_role text NOT NULL CHECK (blocker_role IN ('owner', 'cohost')),
  owner_id uuid NOT NULL REFERENCES users,
  cohost_id uuid NOT NULL REFERENCES cohost_profiles,
  property_id uuid REFERENCES properties,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((blocker_role = 'cohost') = (property_id IS NOT NULL))
);
CREATE UNIQUE INDEX ON blocks (owner_id, cohost_id) WHERE blocker_role = 'owner';
CREATE UNIQUE INDEX ON blocks (cohost_id, property_id);
ALTER TABLE blocks ENABLE ROW LEVEL SECURITY;
