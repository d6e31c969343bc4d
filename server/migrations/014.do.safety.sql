-- Open reports only. A decision deletes them and is recorded in moderation_decisions.
CREATE TABLE reports (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  reporter_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  subject_type ENUM('property', 'user', 'post', 'message') NOT NULL,
  subject_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  reported_user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  -- The subject's text when it was reported, so that a later edit or deletion hides nothing.
  content TEXT NOT NULL,
  reason ENUM('scam', 'harassment', 'misleading', 'inappropriate', 'spam', 'other') NOT NULL,
  details VARCHAR(500) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY (subject_id, subject_type, reporter_id),
  FOREIGN KEY (reporter_id) REFERENCES users (id),
  FOREIGN KEY (reported_user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE suspensions (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL UNIQUE,
  reason VARCHAR(500) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (user_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
