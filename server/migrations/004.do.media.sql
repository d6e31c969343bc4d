CREATE TABLE media (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  uploader_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  purpose ENUM('property', 'avatar', 'id_document') NOT NULL,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (uploader_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

-- Only a user's latest submission is kept, and it is deleted with its images.
CREATE TABLE id_submissions (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL UNIQUE,
  front_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  selfie_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  status ENUM('pending', 'verified', 'rejected') NOT NULL,
  reviewed_by CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  reviewed_at DATETIME(3),
  created_at DATETIME(3) NOT NULL,
  KEY (status, id),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (front_id) REFERENCES media (id) ON DELETE CASCADE,
  FOREIGN KEY (selfie_id) REFERENCES media (id) ON DELETE CASCADE,
  FOREIGN KEY (reviewed_by) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE moderation_decisions (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  moderator_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  subject_type VARCHAR(30) NOT NULL,
  subject_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  decision VARCHAR(30) NOT NULL,
  reason VARCHAR(1000),
  created_at DATETIME(3) NOT NULL,
  KEY (subject_id),
  FOREIGN KEY (moderator_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
