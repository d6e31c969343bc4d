CREATE TABLE inquiries (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  property_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  renter_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  assignee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  stage ENUM(
    'inquiry', 'viewing', 'applied', 'screened', 'approved', 'lease_signed', 'moved_in', 'declined'
  ) NOT NULL,
  -- TRUE while the inquiry is open and NULL afterwards, so the unique key allows one open row.
  is_open BOOLEAN DEFAULT TRUE,
  move_in_date DATE,
  months INT,
  occupants INT,
  created_at DATETIME(3) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  UNIQUE KEY (renter_id, property_id, is_open),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (property_id) REFERENCES properties (id),
  FOREIGN KEY (renter_id) REFERENCES users (id),
  FOREIGN KEY (assignee_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
