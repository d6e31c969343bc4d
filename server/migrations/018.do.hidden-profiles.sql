-- While a deletion is pending, the name and photo are kept here, where no query reads them.
ALTER TABLE users
  ADD COLUMN hidden_name VARCHAR(100),
  ADD COLUMN hidden_avatar_id CHAR(36) CHARACTER SET ascii COLLATE ascii_bin,
  ADD KEY (hidden_avatar_id);

-- A workspace that was given its owner's name by hand is named after them too.
UPDATE workspaces w JOIN users u ON u.id = w.owner_id SET w.named_after_id = u.id
WHERE w.name = u.name;

UPDATE users SET hidden_name = name, hidden_avatar_id = avatar_id WHERE status = 'deleting';
UPDATE users SET name = '', avatar_id = NULL WHERE status = 'deleting';

-- A workspace that is named after its owner follows the current one, also after a transfer.
UPDATE workspaces w JOIN users u ON u.id = w.owner_id
SET w.name = u.name, w.named_after_id = u.id
WHERE w.named_after_id IS NOT NULL;

UPDATE workspaces w JOIN users u ON u.id = w.owner_id SET w.name = '' WHERE u.status = 'erased';
