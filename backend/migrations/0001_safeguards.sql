-- The role that every call on behalf of a business runs as. Roles belong to the whole
-- cluster, so another database, or the operator, may have made it already.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'shift_tenant') THEN
    BEGIN
      CREATE ROLE shift_tenant NOLOGIN;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN
      -- Another database was quicker. Taking a new lock makes this transaction see its role.
      LOCK TABLE migrations IN SHARE ROW EXCLUSIVE MODE;
    END;
  END IF;
  BEGIN
    SET LOCAL ROLE shift_tenant;
    SET LOCAL ROLE NONE;
  EXCEPTION WHEN insufficient_privilege THEN
    GRANT shift_tenant TO CURRENT_USER;
  END;
  EXECUTE format('GRANT USAGE ON SCHEMA %I TO shift_tenant', current_schema());
END $$;
--> statement-breakpoint
-- Every migration that adds a table of a business calls this for it.
CREATE PROCEDURE separate_by_business(target regclass, business_column name DEFAULT 'business_id')
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', target);
  EXECUTE format(
    'CREATE POLICY own_business ON %s TO shift_tenant
       USING (%I = nullif(current_setting(''app.business_id'', true), '''')::uuid)',
    target, business_column);
  EXECUTE format('CREATE POLICY system_handle ON %s TO CURRENT_USER USING (true)', target);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO shift_tenant', target);
END $$;
--> statement-breakpoint
DO $$
DECLARE
  target regclass;
BEGIN
  CALL separate_by_business('businesses', 'id');
  FOR target IN SELECT conrelid FROM pg_constraint WHERE confrelid = 'businesses'::regclass LOOP
    CALL separate_by_business(target);
  END LOOP;
END $$;
--> statement-breakpoint
-- Its keys are keyed hashes and its values counts, so it tells one business nothing of another.
GRANT SELECT, INSERT, UPDATE, DELETE ON throttles TO shift_tenant;
--> statement-breakpoint
-- The constraints below index expressions that no query uses, and have no WHERE, so that the planner never reads
-- through them. On PostgreSQL 15.18, live rows vanished from such an index once a nested loop had scanned it.
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- Entries may not overlap as they are paid: cut to the minute and half-open. An open entry has no upper bound.
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_no_overlap" EXCLUDE USING gist (
	("business_id"::text) WITH =,
	(CASE WHEN "status" <> 'voided' THEN "member_id"::text END) WITH =,
	tsrange(date_trunc('minute', "clock_in" AT TIME ZONE 'UTC'), date_trunc('minute', "clock_out" AT TIME ZONE 'UTC')) WITH &&
);
--> statement-breakpoint
-- Half-open, so shifts that only touch do not overlap.
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_no_overlap" EXCLUDE USING gist (
	("business_id"::text) WITH =,
	("member_id"::text) WITH =,
	tstzrange("start", "end") WITH &&
);
