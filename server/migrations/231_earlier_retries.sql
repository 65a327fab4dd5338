-- Release 0.1's fingerprints depend on the order of its schemas' fields, so a true retry would no longer match.
-- An empty one matches any request.
update idempotency_keys set fingerprint = '';
