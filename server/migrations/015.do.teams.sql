-- Set while a workspace carries a user's name, so that the name follows edits and erasure.
ALTER TABLE workspaces
  ADD COLUMN named_after_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  ADD FOREIGN KEY (named_after_id) REFERENCES users (id);

CREATE TABLE member_invitations (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  token_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL UNIQUE,
  -- The recipient's email or number. It is cleared once the invitation is no longer pending.
  identifier VARCHAR(254),
  role ENUM('admin', 'agent', 'viewer') NOT NULL,
  status ENUM('pending', 'used', 'revoked', 'expired') NOT NULL DEFAULT 'pending',
  expires_at DATETIME(3) NOT NULL,
  KEY (workspace_id, status, id),
  KEY (status, expires_at),
  KEY (identifier),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
