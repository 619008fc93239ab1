-- An owner's departures on one date.
CREATE INDEX ON bookings (owner_id, end_date) WHERE status = 'confirmed';

-- An owner's next scheduled payout and earliest failed payout.
CREATE INDEX ON payouts (owner_id, status, due_at) WHERE status <> 'paid';

-- An owner's average rating, without reading the listing rows.
CREATE INDEX ON listings (owner_id) INCLUDE (rating_average, rating_count) WHERE rating_count > 0;
