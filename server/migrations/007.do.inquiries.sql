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
  -- TRUE when the stage is `declined` because the renter withdrew.
  is_withdrawn BOOLEAN NOT NULL DEFAULT FALSE,
  move_in_date DATE,
  months INT,
  occupants INT,
  message VARCHAR(1000) NOT NULL DEFAULT '',
  notes VARCHAR(3000) NOT NULL DEFAULT '',
  created_at DATETIME(3) NOT NULL,
  -- The last stage change. Board columns sort by it, so notes and assignment leave it alone.
  updated_at DATETIME(3) NOT NULL,
  UNIQUE KEY (renter_id, property_id, is_open),
  KEY board (workspace_id, stage, updated_at, id),
  KEY board_by_assignee (workspace_id, assignee_id, stage, updated_at, id),
  KEY board_by_property (property_id, stage, updated_at, id),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (property_id) REFERENCES properties (id),
  FOREIGN KEY (renter_id) REFERENCES users (id),
  FOREIGN KEY (assignee_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE inquiry_moves (
  inquiry_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  author_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- NULL on the move that opened the inquiry.
  from_stage VARCHAR(20),
  to_stage VARCHAR(20) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (inquiry_id, id),
  FOREIGN KEY (inquiry_id) REFERENCES inquiries (id) ON DELETE CASCADE,
  FOREIGN KEY (author_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE viewing_slots (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  property_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  starts_at DATETIME(3) NOT NULL,
  capacity INT NOT NULL,
  booked INT NOT NULL DEFAULT 0,
  UNIQUE KEY (property_id, starts_at),
  KEY (workspace_id, starts_at, id),
  CHECK (booked BETWEEN 0 AND capacity),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (property_id) REFERENCES properties (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE viewing_bookings (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  slot_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  inquiry_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- NULL once the reminder is sent, and on a booking made after the reminder time.
  remind_at DATETIME(3),
  UNIQUE KEY (slot_id, inquiry_id),
  KEY (remind_at),
  FOREIGN KEY (slot_id) REFERENCES viewing_slots (id) ON DELETE CASCADE,
  FOREIGN KEY (inquiry_id) REFERENCES inquiries (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
