-- The plan that the last preview made, where a run can take it as it is.
alter table imports add ready_plan json;
