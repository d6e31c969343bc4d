-- A lease holds a copy of its tenant's name and its listing's title, so that the tenant search
-- reads one index. The cascading foreign keys keep each copy equal to its source, erasure included.
ALTER TABLE users ADD UNIQUE KEY id_and_name (id, name);
ALTER TABLE properties ADD UNIQUE KEY id_and_title (id, title);

ALTER TABLE leases ADD COLUMN tenant_name VARCHAR(100), ADD COLUMN property_title VARCHAR(100);

UPDATE leases l JOIN users u ON u.id = l.tenant_id JOIN properties p ON p.id = l.property_id
SET l.tenant_name = u.name, l.property_title = p.title;

ALTER TABLE leases
  MODIFY tenant_name VARCHAR(100) NOT NULL,
  MODIFY property_title VARCHAR(100) NOT NULL,
  DROP KEY tenant_list,
  -- The columns after `id` let every filter reject a lease without reading its row.
  ADD KEY tenant_list (
    workspace_id, is_current, property_id, unit_sort_key, id,
    status, end_date, tenant_name, unit_label, property_title
  );

ALTER TABLE leases
  ADD FOREIGN KEY (tenant_id, tenant_name) REFERENCES users (id, name) ON UPDATE CASCADE,
  ADD FOREIGN KEY (property_id, property_title) REFERENCES properties (id, title) ON UPDATE CASCADE;
