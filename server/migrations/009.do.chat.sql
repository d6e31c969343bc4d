-- A conversation has two sides. In a listing conversation the first side is the renter and the
-- second is the workspace. In a direct one they are two users, in ascending id order.
CREATE TABLE conversations (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  first_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  second_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  property_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  -- A copy of the current inquiry's assignee, so that an agent's inbox is one index range.
  assignee_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  -- The last message's id, or the conversation's own before the first message. Orders the inbox.
  activity_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  last_sequence INT NOT NULL DEFAULT 0,
  first_read_sequence INT NOT NULL DEFAULT 0,
  second_read_sequence INT NOT NULL DEFAULT 0,
  first_unread_count INT NOT NULL DEFAULT 0,
  second_unread_count INT NOT NULL DEFAULT 0,
  flag_reason ENUM('unsure', 'assistant_failed'),
  flagged_sequence INT,
  last_staff_reply_sequence INT NOT NULL DEFAULT 0,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY (first_user_id, property_id),
  UNIQUE KEY (first_user_id, second_user_id),
  KEY (first_user_id, activity_id),
  KEY (second_user_id, activity_id),
  KEY (workspace_id, activity_id),
  KEY (assignee_id, workspace_id, activity_id),
  KEY (workspace_id, second_unread_count),
  KEY (workspace_id, flag_reason),
  FOREIGN KEY (first_user_id) REFERENCES users (id),
  FOREIGN KEY (second_user_id) REFERENCES users (id),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (property_id) REFERENCES properties (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE messages (
  conversation_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- Counts from 1 within a conversation, with no gaps.
  sequence INT NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL UNIQUE,
  side ENUM('first', 'second') NOT NULL,
  sender_type ENUM('user', 'assistant', 'system') NOT NULL,
  sender_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  client_message_id VARCHAR(64) COLLATE utf8mb4_bin,
  idempotency_key VARCHAR(150) COLLATE utf8mb4_bin NOT NULL,
  body TEXT NOT NULL,
  source_label TEXT,
  caution ENUM('payment', 'otp'),
  is_removed BOOLEAN NOT NULL DEFAULT FALSE,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (conversation_id, sequence),
  UNIQUE KEY (conversation_id, idempotency_key),
  FOREIGN KEY (conversation_id) REFERENCES conversations (id),
  FOREIGN KEY (sender_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
