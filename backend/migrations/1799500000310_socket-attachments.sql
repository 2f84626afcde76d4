-- @socket.io/postgres-adapter stores events here when they exceed the NOTIFY payload limit.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
ALTER TABLE socket_io_attachments ENABLE ROW LEVEL SECURITY;
