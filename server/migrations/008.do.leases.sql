CREATE TABLE leases (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  property_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  tenant_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  inquiry_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  -- The lease that this one renews.
  previous_lease_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  unit_label VARCHAR(40),
  start_date DATE NOT NULL,
  -- Inclusive. The day before start_date on a signed lease that was cancelled before it started.
  end_date DATE NOT NULL,
  -- The end date as issued. NULL unless end_date has moved earlier.
  original_end_date DATE,
  rent_php INT NOT NULL,
  deposit_php INT NOT NULL,
  due_day INT NOT NULL,
  status ENUM('invited', 'active', 'ended') NOT NULL,
  end_reason ENUM('completed', 'ended_early', 'cancelled', 'declined', 'expired'),
  -- NULL unless invited.
  hold_expires_at DATETIME(3),
  -- NULL while invited, and on a lease that ended without being signed.
  tenant_signed_at DATETIME(3),
  created_at DATETIME(3) NOT NULL,
  is_current BOOLEAN AS (status <> 'ended') STORED,
  -- The length prefix sorts "Room 2" before "Room 10".
  unit_sort_key VARCHAR(42) AS (
    CONCAT(LPAD(CHAR_LENGTH(IFNULL(unit_label, '')), 2, '0'), IFNULL(unit_label, ''))
  ) STORED,
  KEY tenant_list (workspace_id, is_current, property_id, unit_sort_key, id),
  KEY tenant_counts (workspace_id, is_current, status, end_date),
  KEY renewals (previous_lease_id),
  KEY (tenant_id, is_current, id),
  KEY (property_id, end_date),
  KEY (status, end_date),
  KEY (hold_expires_at),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (property_id) REFERENCES properties (id),
  FOREIGN KEY (tenant_id) REFERENCES users (id),
  FOREIGN KEY (inquiry_id) REFERENCES inquiries (id),
  FOREIGN KEY (previous_lease_id) REFERENCES leases (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- One row for each PDF in the private bucket. A file is written once and never replaced.
CREATE TABLE lease_files (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  sha256 CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  is_upload BOOLEAN NOT NULL,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- The contract as issued. Signed rows outlive an erased account; unsigned rows are deleted when
-- their lease ends.
CREATE TABLE lease_documents (
  lease_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  -- JSON: the parties, premises, terms and house rules at the time of issue.
  content TEXT NOT NULL,
  -- The landlord's upload, or the generated PDF once it is signed.
  file_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  tenant_signature VARCHAR(100),
  FOREIGN KEY (lease_id) REFERENCES leases (id),
  FOREIGN KEY (file_id) REFERENCES lease_files (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE tenant_invitations (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  property_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  inviter_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- The recipient. Both are NULL once the status is not pending.
  email VARCHAR(254) COLLATE utf8mb4_bin,
  phone VARCHAR(16),
  unit_label VARCHAR(40),
  start_date DATE NOT NULL,
  end_date DATE NOT NULL,
  rent_php INT NOT NULL,
  deposit_php INT NOT NULL,
  due_day INT NOT NULL,
  file_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  status ENUM('pending', 'used', 'expired', 'revoked') NOT NULL DEFAULT 'pending',
  lease_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  sent_at DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY (workspace_id, status, id),
  KEY (status, expires_at),
  KEY (email),
  KEY (phone),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (property_id) REFERENCES properties (id) ON DELETE CASCADE,
  FOREIGN KEY (inviter_id) REFERENCES users (id),
  FOREIGN KEY (file_id) REFERENCES lease_files (id),
  FOREIGN KEY (lease_id) REFERENCES leases (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- Tokens are stored hashed, so each resend or share adds one and earlier links keep working.
CREATE TABLE tenant_invitation_tokens (
  token_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  invitation_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  FOREIGN KEY (invitation_id) REFERENCES tenant_invitations (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
