CREATE TABLE users (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  name VARCHAR(100) NOT NULL,
  email VARCHAR(254) COLLATE utf8mb4_bin UNIQUE,
  phone VARCHAR(16) UNIQUE,
  password_hash VARCHAR(255) NOT NULL,
  avatar_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  language ENUM('en', 'fil') NOT NULL DEFAULT 'en',
  is_renter BOOLEAN NOT NULL DEFAULT FALSE,
  is_landlord BOOLEAN NOT NULL DEFAULT FALSE,
  is_moderator BOOLEAN NOT NULL DEFAULT FALSE,
  status ENUM('active', 'suspended', 'deleting', 'erased') NOT NULL DEFAULT 'active',
  status_changed_at DATETIME(3),
  id_status ENUM('none', 'pending', 'verified', 'rejected') NOT NULL DEFAULT 'none',
  id_reject_reason VARCHAR(500),
  created_at DATETIME(3) NOT NULL,
  KEY (avatar_id),
  KEY (status_changed_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE sessions (
  token_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL UNIQUE,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY (expires_at),
  FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE reset_codes (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  code_hash VARCHAR(255) NOT NULL,
  attempt_count INT NOT NULL DEFAULT 0,
  expires_at DATETIME(3) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE workspaces (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  name VARCHAR(100) NOT NULL,
  owner_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  plan ENUM('solo', 'enterprise') NOT NULL DEFAULT 'solo',
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (owner_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE members (
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  role ENUM('admin', 'agent', 'viewer') NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (workspace_id, user_id),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE blocks (
  blocker_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  blocked_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  FOREIGN KEY (blocker_id) REFERENCES users (id),
  FOREIGN KEY (blocked_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE outbox (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  task_name VARCHAR(50) NOT NULL,
  payload MEDIUMTEXT NOT NULL,
  attempt_count INT NOT NULL DEFAULT 0,
  run_at DATETIME(3) NOT NULL,
  KEY (task_name, run_at)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  `key` VARCHAR(255) CHARACTER SET ascii PRIMARY KEY,
  points INT NOT NULL DEFAULT 0,
  expire BIGINT UNSIGNED
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
