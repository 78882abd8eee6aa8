ALTER TABLE products ADD COLUMN gross_price TEXT NOT NULL DEFAULT '0.00';
CREATE INDEX organisations_by_org ON organisations (org_id);
CREATE INDEX bookings_by_resource_and_start ON bookings (resource_id, start_at, end_at);
