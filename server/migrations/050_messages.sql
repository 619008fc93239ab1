CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  tenant_id uuid NOT NULL REFERENCES users,
  owner_id uuid NOT NULL REFERENCES users CHECK (owner_id <> tenant_id),
  listing_id uuid REFERENCES listings,
  -- The latest rental request that the owner responded to in this conversation.
  rental_request_id uuid REFERENCES rental_requests ON DELETE SET NULL,
  -- The sequence_number of the latest message. While it is null, no inbox lists the conversation.
  last_sequence_number bigint,
  created_at timestamptz(3) NOT NULL
);
-- A tenant has one conversation per listing, and one per owner that is about no listing.
CREATE UNIQUE INDEX ON conversations (tenant_id, coalesce(listing_id, owner_id));
CREATE INDEX ON conversations (tenant_id, last_sequence_number);
CREATE INDEX ON conversations (owner_id, last_sequence_number);
CREATE INDEX ON conversations (listing_id);
CREATE INDEX ON conversations (rental_request_id) WHERE rental_request_id IS NOT NULL;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Assigned under the conversation's row lock, so within a conversation it follows commit order.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  conversation_id uuid NOT NULL REFERENCES conversations,
  sender_id uuid NOT NULL REFERENCES users,
  recipient_id uuid NOT NULL REFERENCES users CHECK (recipient_id <> sender_id),
  client_id text NOT NULL,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 2000),
  sent_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  UNIQUE (sender_id, client_id)
);
CREATE UNIQUE INDEX ON messages (conversation_id, sequence_number);
CREATE INDEX ON messages (recipient_id, conversation_id) WHERE read_at IS NULL;

-- The booking that a conversation shows, and the notifications that lead to a conversation.
CREATE INDEX ON bookings (tenant_id, listing_id) WHERE paid_at IS NOT NULL;
CREATE INDEX ON notifications (user_id, (payload ->> 'conversationId'))
  WHERE payload ->> 'conversationId' IS NOT NULL;
