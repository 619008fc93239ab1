CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders notifications that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  payload jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3)
);
COMMENT ON COLUMN notifications.kind IS '@type import("@zaure/domain/notifications").NotificationKind';
COMMENT ON COLUMN notifications.payload IS '@type import("@zaure/domain/notifications").NotificationPayload';
CREATE INDEX ON notifications (user_id, sequence_number);
