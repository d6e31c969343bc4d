CREATE TABLE faqs (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- NULL applies the FAQ to every property of the workspace.
  property_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  question VARCHAR(200) NOT NULL,
  answer VARCHAR(1000) NOT NULL,
  KEY (workspace_id, property_id, id),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (property_id) REFERENCES properties (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE templates (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  title VARCHAR(40) NOT NULL,
  body VARCHAR(2000) NOT NULL,
  KEY (workspace_id, id),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- `day` is 0 for Sunday. Times are HH:mm in Manila. A workspace with no row is always open.
CREATE TABLE office_hours (
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  day TINYINT NOT NULL,
  open_time CHAR(5) CHARACTER SET ascii NOT NULL,
  close_time CHAR(5) CHARACTER SET ascii NOT NULL,
  PRIMARY KEY (workspace_id, day),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
