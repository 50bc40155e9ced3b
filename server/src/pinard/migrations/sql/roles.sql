DO $$
DECLARE
    role_name text;
BEGIN
    FOREACH role_name IN ARRAY
        ARRAY['pinard_anonymous', 'pinard_student', 'pinard_consultant', 'pinard_head']
    LOOP
        BEGIN
            IF to_regrole(role_name) IS NULL THEN
                EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
                EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
            ELSIF NOT pg_has_role(role_name, 'MEMBER') THEN
                EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
            END IF;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN
            -- A concurrent migration of another database in the cluster created the role.
            NULL;
        END;
    END LOOP;
END
$$;
