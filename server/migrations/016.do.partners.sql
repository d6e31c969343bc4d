CREATE TABLE partners (
  name VARCHAR(100) PRIMARY KEY,
  -- NULL once the key is revoked.
  key_hash CHAR(64) CHARACTER SET ascii COLLATE ascii_bin UNIQUE,
  key_issued_at DATETIME(3) NOT NULL,
  last_fetched_at DATETIME(3)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;
