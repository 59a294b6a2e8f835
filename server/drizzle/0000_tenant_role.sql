-- Owners and superusers bypass row-level security, so a company's requests run as this role.
-- Roles belong to the cluster: another database may have made it, or be making it right now.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'retail_loss_tenant') THEN
    BEGIN
      CREATE ROLE retail_loss_tenant NOLOGIN;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END;
  END IF;
  BEGIN
    SET LOCAL ROLE retail_loss_tenant;
    SET LOCAL ROLE NONE;
  EXCEPTION WHEN insufficient_privilege THEN
    BEGIN
      GRANT retail_loss_tenant TO CURRENT_USER;
    EXCEPTION WHEN unique_violation THEN NULL;
    END;
  END;
EXCEPTION WHEN insufficient_privilege THEN
  RAISE EXCEPTION 'The database user needs the role retail_loss_tenant. Give the user CREATEROLE, or have an administrator run: CREATE ROLE retail_loss_tenant NOLOGIN; GRANT retail_loss_tenant TO %;', quote_ident(current_user);
END $$;
--> statement-breakpoint
-- The transaction's company, but only while its user is an active member of it.
CREATE FUNCTION app_company() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  RETURN (
    SELECT company_id FROM public.members
    WHERE company_id = nullif(current_setting('app.company_id', true), '')::uuid
      AND user_id = nullif(current_setting('app.user_id', true), '')::uuid
      AND status = 'active'
  );
END $$;
