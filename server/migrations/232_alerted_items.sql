-- The pieces for sale that an alert tells of. It shows only while one of them is still on view.
alter table notifications add item_ids uuid[];
