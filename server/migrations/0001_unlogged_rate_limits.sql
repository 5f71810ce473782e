-- Phones behind one carrier address update the same counter row, so a WAL flush per update would
-- queue their requests. Losing the counters in a crash is harmless.
ALTER TABLE "rate_limits" SET UNLOGGED;
