CREATE TABLE lifestyle_profiles (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  city_code CHAR(10) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  sleep ENUM('early', 'late') NOT NULL,
  cleanliness TINYINT NOT NULL,
  is_smoker BOOLEAN NOT NULL,
  has_pets BOOLEAN NOT NULL,
  -- Encodes the four columns above, so that one index range holds everyone with the same habits.
  habit_key TINYINT NOT NULL,
  guests ENUM('rare', 'sometimes', 'often') NOT NULL,
  budget_min INT NOT NULL,
  budget_max INT NOT NULL,
  bio VARCHAR(300) NOT NULL,
  gender ENUM('female', 'male', 'nonbinary'),
  is_same_gender_only BOOLEAN NOT NULL,
  is_visible BOOLEAN NOT NULL,
  KEY match_order (city_code, is_visible, habit_key, user_id, budget_min, budget_max),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (city_code) REFERENCES cities (code)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE roommate_requests (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  from_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  to_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  status ENUM('pending', 'accepted', 'declined') NOT NULL DEFAULT 'pending',
  conversation_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY (from_id, to_id),
  KEY (to_id, status),
  FOREIGN KEY (from_id) REFERENCES users (id),
  FOREIGN KEY (to_id) REFERENCES users (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
