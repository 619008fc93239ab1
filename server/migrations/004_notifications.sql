CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders notifications that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  payload jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  -- Groups the rows that one job delivers. Null once the push is sent or skipped.
  delivery_batch_id uuid
);
COMMENT ON COLUMN notifications.kind IS '@type import("@zaure/domain/notifications").NotificationKind';
COMMENT ON COLUMN notifications.payload IS '@type import("@zaure/domain/notifications").NotificationPayload';
CREATE INDEX ON notifications (user_id, created_at, sequence_number);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (delivery_batch_id) WHERE delivery_batch_id IS NOT NULL;

CREATE TABLE muted_push_categories (
  user_id uuid REFERENCES users,
  category text,
  PRIMARY KEY (user_id, category)
);
COMMENT ON COLUMN muted_push_categories.category IS '@type import("@zaure/domain/notifications").NotificationCategory';

-- The APNs or FCM token of a signed-in device. A PushSender joins sessions to find a user's tokens.
CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  platform text CHECK (platform IN ('ios', 'android'))
);
