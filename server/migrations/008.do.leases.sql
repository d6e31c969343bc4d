CREATE TABLE leases (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  property_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  tenant_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  inquiry_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  unit_label VARCHAR(40),
  start_date DATE NOT NULL,
  -- Inclusive.
  end_date DATE NOT NULL,
  rent_php INT NOT NULL,
  deposit_php INT NOT NULL,
  due_day INT NOT NULL,
  status ENUM('invited', 'active', 'ended') NOT NULL,
  -- NULL while invited, and on a lease that ended without being signed.
  tenant_signed_at DATETIME(3),
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (property_id) REFERENCES properties (id),
  FOREIGN KEY (tenant_id) REFERENCES users (id),
  FOREIGN KEY (inquiry_id) REFERENCES inquiries (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
