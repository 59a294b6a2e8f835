-- The tenant role reaches exactly the tables that are behind row-level security.
GRANT USAGE ON SCHEMA public TO retail_loss_tenant;
--> statement-breakpoint
DO $$
DECLARE
  guarded regclass;
BEGIN
  FOR guarded IN SELECT polrelid FROM pg_policy WHERE polname = 'tenant_wall' LOOP
    EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO retail_loss_tenant', guarded);
  END LOOP;
END $$;
