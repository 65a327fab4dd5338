-- jsonb does not keep the order of keys. These are the names of the collector's own fields, as they were entered.
alter table items add field_order text[];
