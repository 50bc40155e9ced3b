-- The identity of the current transaction, which `Caller.begin` sets.

-- A function is callable only by the roles that it is granted to.
ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;

-- A reused connection reads an unset setting as an empty string.
CREATE FUNCTION get_user_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('pinard.user_id', true), '')::uuid;

CREATE FUNCTION get_department_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('pinard.department_id', true), '')::uuid;

CREATE FUNCTION get_today() RETURNS date LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('pinard.today', true), '')::date;

-- Takes an exclusive lock on `key` until the end of the transaction.
CREATE FUNCTION lock_key(key text) RETURNS void LANGUAGE sql
RETURN pg_advisory_xact_lock(hashtextextended(key, 0));

CREATE FUNCTION lock_key_shared(key text) RETURNS void LANGUAGE sql
RETURN pg_advisory_xact_lock_shared(hashtextextended(key, 0));

GRANT EXECUTE ON FUNCTION get_user_id, get_department_id, get_today, lock_key
    TO pinard_student, pinard_consultant, pinard_head;
