-- Set when a lease is cancelled, or ends before the rent that the bill charges is due.
ALTER TABLE bills ADD COLUMN is_outside_lease BOOLEAN NOT NULL DEFAULT FALSE;

-- A statement on a cancelled lease is left unmarked: it may be a final bill, issued afterwards.
UPDATE bills b JOIN leases l ON l.id = b.lease_id SET b.is_outside_lease = TRUE
WHERE (b.kind = 'scheduled' AND b.scheduled_due_date > l.end_date)
  OR (b.kind = 'move_in' AND l.end_date < l.start_date);

UPDATE payments p JOIN bills b ON b.id = p.bill_id SET p.is_refund_required = TRUE
WHERE b.is_outside_lease AND p.status = 'succeeded';

ALTER TABLE payments ADD KEY (workspace_id, status, id);

-- The sums of `bills` for the dashboard. Every change to a bill updates them in its transaction.
CREATE TABLE bill_totals (
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  state VARCHAR(7) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  due_date DATE NOT NULL,
  -- Excludes paid bills outside their lease, whose money is owed back.
  total_php BIGINT NOT NULL,
  bill_count INT NOT NULL,
  PRIMARY KEY (workspace_id, state, due_date),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

INSERT INTO bill_totals (workspace_id, state, due_date, total_php, bill_count)
SELECT workspace_id, state, due_date,
  SUM(IF(state = 'paid' AND is_outside_lease, 0, total_php)), COUNT(*)
FROM bills GROUP BY workspace_id, state, due_date;
