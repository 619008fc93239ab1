-- One row per admin action. It holds only ids, codes and amounts, so erasure leaves it unchanged.
CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders entries that have the same created_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  admin_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  -- The account that the action affected.
  user_id uuid NOT NULL REFERENCES users,
  -- The table depends on action, and the entry outlives the record, so there is no foreign key.
  record_id uuid NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL
);
COMMENT ON COLUMN audit_entries.action IS '@type import("@zaure/domain/audit").AuditAction';
COMMENT ON COLUMN audit_entries.details IS '@type import("@zaure/domain/audit").AuditDetails';
CREATE INDEX ON audit_entries (created_at, sequence_number);
CREATE INDEX ON audit_entries (user_id, created_at, sequence_number);

CREATE FUNCTION reject_audit_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_entries is append-only, got %', TG_OP;
END
$$;

CREATE TRIGGER reject_audit_change BEFORE UPDATE OR DELETE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
