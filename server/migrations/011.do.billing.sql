CREATE TABLE payout_accounts (
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  merchant_reference VARCHAR(64) NOT NULL,
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE billing_schedules (
  lease_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  items_json TEXT NOT NULL,
  reminder_days_json VARCHAR(100) NOT NULL,
  first_due_date DATE NOT NULL,
  -- The earliest due date that has no bill yet; NULL when the lease has none left.
  next_due_date DATE,
  KEY (next_due_date, lease_id),
  FOREIGN KEY (lease_id) REFERENCES leases (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE bills (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  lease_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  tenant_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  kind ENUM('statement', 'scheduled', 'move_in', 'utility') NOT NULL,
  items_json TEXT NOT NULL,
  total_php INT NOT NULL CHECK (total_php > 0),
  due_date DATE NOT NULL,
  -- Whether an open bill is unpaid, pending or overdue depends on the time and is derived on read.
  -- Not an ENUM, because a page cursor needs an index range on this column.
  state VARCHAR(7) CHARACTER SET ascii COLLATE ascii_bin NOT NULL DEFAULT 'open'
    CHECK (state IN ('open', 'paid', 'settled', 'void')),
  void_reason ENUM('cancelled', 'settled_outside', 'lease_ended'),
  void_note VARCHAR(200),
  paid_method ENUM('qr', 'wallet'),
  closed_at DATETIME(3),
  reminder_days_json VARCHAR(100) NOT NULL,
  next_reminder_at DATETIME(3),
  -- The schedule's due date that this bill covers. Editing `due_date` leaves it unchanged.
  scheduled_due_date DATE,
  idempotency_key VARCHAR(60) CHARACTER SET ascii COLLATE ascii_bin,
  utility_share_json TEXT,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY (lease_id, scheduled_due_date),
  UNIQUE KEY (lease_id, idempotency_key),
  KEY bills_by_workspace (workspace_id, state, due_date, id, total_php),
  KEY (tenant_id, due_date),
  KEY (next_reminder_at),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (lease_id) REFERENCES leases (id),
  FOREIGN KEY (tenant_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE payments (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  bill_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  tenant_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  method ENUM('qr', 'wallet') NOT NULL,
  amount_php INT NOT NULL,
  -- NULL until the gateway has answered.
  provider_ref VARCHAR(128) COLLATE utf8mb4_bin UNIQUE,
  qr_payload VARCHAR(512),
  wallet_url VARCHAR(2048),
  status ENUM('initiated', 'succeeded', 'failed') NOT NULL DEFAULT 'initiated',
  failure_reason ENUM('declined', 'expired'),
  -- TRUE while initiated and NULL afterwards, so the unique key allows one open payment per bill.
  is_open BOOLEAN DEFAULT TRUE,
  is_refund_required BOOLEAN NOT NULL DEFAULT FALSE,
  refunded_at DATETIME(3),
  expires_at DATETIME(3) NOT NULL,
  paid_at DATETIME(3),
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY (bill_id, is_open),
  KEY (is_open, expires_at),
  KEY (tenant_id, id),
  KEY (workspace_id, id),
  KEY (workspace_id, is_refund_required),
  FOREIGN KEY (bill_id) REFERENCES bills (id),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (tenant_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
