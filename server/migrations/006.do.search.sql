-- The district and city that a card shows, derived from the address by refreshProperties.
ALTER TABLE properties ADD COLUMN locality VARCHAR(120) NOT NULL DEFAULT '';

-- One row for each public listing, written only by the search module's refreshProperties.
-- Every by_* index holds the filter columns of its searches, so only returned rows are read.
CREATE TABLE property_search (
  publish_sequence BIGINT NOT NULL AUTO_INCREMENT PRIMARY KEY,
  property_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL UNIQUE,
  published_at DATETIME(3) NOT NULL,
  city_code CHAR(10) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  type ENUM('bed', 'room', 'unit') NOT NULL,
  gender_policy ENUM('any', 'male', 'female') NOT NULL,
  is_verified BOOLEAN NOT NULL,
  is_promoted BOOLEAN NOT NULL,
  price_php INT NOT NULL,
  amenity_mask INT NOT NULL,
  vacant_from DATE,
  -- Millionths of a degree. lat_band is the latitude in hundredths of a degree, rounded down.
  lat_e6 INT NOT NULL,
  lng_e6 INT NOT NULL,
  lat_band SMALLINT NOT NULL,
  -- Copied for cards, which then need no join.
  title VARCHAR(100) NOT NULL,
  locality VARCHAR(120) NOT NULL,
  deposit_php INT NOT NULL,
  capacity INT NOT NULL,
  vacancy_count INT NOT NULL,
  photo_count INT NOT NULL,
  cover_photo_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  KEY by_sequence (publish_sequence, price_php,
    type, gender_policy, is_verified, amenity_mask, vacant_from, lat_e6, lng_e6),
  KEY by_price (price_php, publish_sequence,
    type, gender_policy, is_verified, amenity_mask, vacant_from, lat_e6, lng_e6),
  KEY by_city_sequence (city_code, publish_sequence, price_php,
    type, gender_policy, is_verified, amenity_mask, vacant_from, lat_e6, lng_e6),
  KEY by_city_price (city_code, price_php, publish_sequence,
    type, gender_policy, is_verified, amenity_mask, vacant_from, lat_e6, lng_e6),
  KEY by_area (lat_band, lng_e6, lat_e6, price_php,
    type, gender_policy, is_verified, amenity_mask, vacant_from),
  KEY by_kind (type, gender_policy, is_verified, amenity_mask, price_php, vacant_from),
  KEY promoted (is_promoted, publish_sequence),
  FOREIGN KEY (property_id) REFERENCES properties (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

CREATE TABLE saved_properties (
  user_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  property_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (user_id, property_id),
  KEY (user_id, id),
  FOREIGN KEY (user_id) REFERENCES users (id),
  FOREIGN KEY (property_id) REFERENCES properties (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
