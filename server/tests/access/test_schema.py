def test_every_table_has_row_security(sql):
    query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity"
    assert sql.execute(query).fetchall() == []


def test_every_view_is_security_invoker(sql):
    query = """
        SELECT relname FROM pg_class
        WHERE relnamespace = 'public'::regnamespace AND relkind IN ('v', 'm')
            AND NOT coalesce('security_invoker=true' = ANY (reloptions), false)
    """
    assert sql.execute(query).fetchall() == []


def test_every_security_definer_function_has_a_fixed_search_path(sql):
    query = """
        SELECT proname FROM pg_proc
        WHERE pronamespace = 'public'::regnamespace AND prosecdef
            AND NOT coalesce('search_path=public, pg_temp' = ANY (proconfig), false)
    """
    assert sql.execute(query).fetchall() == []


def test_anonymous_role_executes_only_the_sign_in_functions(sql):
    query = """
        SELECT proname FROM pg_proc
        WHERE pronamespace = 'public'::regnamespace
            AND has_function_privilege('pinard_anonymous', oid, 'EXECUTE')
    """
    assert {name for (name,) in sql.execute(query)} == {
        "create_sign_in_code",
        "delete_sign_in_code",
        "verify_sign_in_code",
        "resolve_auth_session",
    }
