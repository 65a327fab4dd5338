alter table allowances rename to rate_limits;
