-- The public columns of each co-host who has pitched one of the current user's properties.
-- Unlike cohost_directory, it keeps a co-host who has since been suspended or deleted.
CREATE VIEW pitch_senders WITH (security_barrier) AS
SELECT * FROM cohost_public_columns
WHERE id IN (SELECT cohost_id FROM pitches WHERE property_id IN (SELECT id FROM own_properties));
GRANT SELECT ON pitch_senders TO pinekey_app;
