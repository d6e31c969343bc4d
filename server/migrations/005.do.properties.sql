CREATE TABLE properties (
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  workspace_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  title VARCHAR(100) NOT NULL DEFAULT '',
  description VARCHAR(3000) NOT NULL DEFAULT '',
  type ENUM('bed', 'room', 'unit') NOT NULL DEFAULT 'room',
  address VARCHAR(200) NOT NULL DEFAULT '',
  city_code CHAR(10) CHARACTER SET ascii COLLATE ascii_bin,
  lat DOUBLE,
  lng DOUBLE,
  price_php INT NOT NULL DEFAULT 0,
  deposit_php INT NOT NULL DEFAULT 0,
  gender_policy ENUM('any', 'male', 'female') NOT NULL DEFAULT 'any',
  amenity_mask INT NOT NULL DEFAULT 0,
  rules VARCHAR(3000) NOT NULL DEFAULT '',
  capacity INT NOT NULL DEFAULT 1,
  external_occupant_count INT NOT NULL DEFAULT 0,
  available_from DATE NOT NULL,
  -- The first photo's media id, so that lists need no join for a thumbnail.
  cover_photo_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  status ENUM('draft', 'review', 'published', 'paused') NOT NULL DEFAULT 'draft',
  reject_reason VARCHAR(1000),
  submitted_at DATETIME(3),
  is_promoted BOOLEAN NOT NULL DEFAULT FALSE,
  is_ai_enabled BOOLEAN NOT NULL DEFAULT FALSE,
  -- These three are derived. The search module rewrites them on every `propertyChanged` event.
  is_verified BOOLEAN NOT NULL DEFAULT FALSE,
  vacancy_count INT NOT NULL DEFAULT 0,
  vacant_from DATE,
  created_at DATETIME(3) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  KEY by_workspace (workspace_id, id),
  KEY by_workspace_status (workspace_id, status, id, capacity, vacancy_count),
  KEY (status, submitted_at),
  FOREIGN KEY (workspace_id) REFERENCES workspaces (id),
  FOREIGN KEY (city_code) REFERENCES cities (code)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE property_photos (
  property_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  position INT NOT NULL,
  media_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (property_id, position),
  FOREIGN KEY (property_id) REFERENCES properties (id) ON DELETE CASCADE,
  FOREIGN KEY (media_id) REFERENCES media (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
