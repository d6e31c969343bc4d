CREATE TABLE cities (
  code CHAR(10) CHARACTER SET ascii COLLATE ascii_bin PRIMARY KEY,
  name VARCHAR(80) NOT NULL,
  province VARCHAR(80) NOT NULL,
  lat DOUBLE NOT NULL,
  lng DOUBLE NOT NULL,
  is_highly_urbanized BOOLEAN NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_520_ci;

INSERT INTO cities VALUES
('1380600000', 'Manila', 'Metro Manila', 14.6042, 120.9822, TRUE),
('1381300000', 'Quezon City', 'Metro Manila', 14.6488, 121.0509, TRUE);
