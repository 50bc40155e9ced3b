-- The only access that the anonymous role has.

CREATE FUNCTION create_sign_in_code(
    code_id uuid, new_email text, new_hash text, new_address text, request_time timestamptz,
    OUT limit_name text, OUT limit_count integer, OUT retry_after_seconds integer,
    OUT should_mail boolean, OUT user_language text
) LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    unknown_email_hourly_budget CONSTANT integer := 20;
BEGIN
    PERFORM lock_key('sign_in_codes');
    DELETE FROM sign_in_codes WHERE created_at <= request_time - interval '1 day';

    -- A successful sign-in deletes the codes of its address, so only unused codes count.
    SELECT name, max_count, ceil(extract(epoch FROM oldest_at + duration - request_time))
    INTO limit_name, limit_count, retry_after_seconds
    FROM (VALUES
        ('email_per_day', 15, interval '1 day', true),
        ('email_per_hour', 5, interval '1 hour', true),
        ('client_per_hour', 1000, interval '1 hour', false)
    ) AS limits (name, max_count, duration, is_per_email),
    LATERAL (
        SELECT count(*) AS code_count, min(created_at) AS oldest_at
        FROM sign_in_codes
        WHERE created_at > request_time - duration
            AND (is_per_email AND email = new_email
                OR NOT is_per_email AND client_address = new_address)
    ) AS usage
    WHERE code_count >= max_count
    ORDER BY 3 DESC
    LIMIT 1;
    IF FOUND THEN
        RETURN;
    END IF;

    -- Past the budget the code is stored but not mailed: a 429 for unknown addresses only
    -- would reveal which addresses are enrolled.
    SELECT language INTO user_language FROM users WHERE email = new_email;
    should_mail := user_language IS NOT NULL OR unknown_email_hourly_budget > (
        SELECT count(*) FROM sign_in_codes
        WHERE is_mailed AND NOT is_known_email AND created_at > request_time - interval '1 hour'
    );
    INSERT INTO sign_in_codes (id, email, code_hash, client_address, is_known_email, is_mailed,
        failure_count, created_at, expires_at)
    VALUES (code_id, new_email, new_hash, new_address, user_language IS NOT NULL, should_mail,
        0, request_time, request_time + interval '10 minutes');
END
$$;

CREATE FUNCTION delete_sign_in_code(code_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    DELETE FROM sign_in_codes WHERE id = code_id
$$;

CREATE FUNCTION verify_sign_in_code(
    given_email text, given_hash text, request_time timestamptz,
    OUT outcome text, OUT remaining_attempts integer, OUT subject text, OUT session_id uuid
) LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    max_attempts CONSTANT integer := 5;
    signed_in_user_id uuid;
BEGIN
    -- Serialises concurrent guesses, so that they cannot exceed `max_attempts`.
    PERFORM lock_key('sign_in:' || given_email);

    IF EXISTS (
        SELECT FROM sign_in_codes
        WHERE email = given_email AND code_hash = given_hash AND expires_at > request_time
    ) THEN
        UPDATE users SET auth_subject = coalesce(auth_subject, gen_random_uuid()::text)
        WHERE email = given_email AND active
        RETURNING id, auth_subject INTO signed_in_user_id, subject;
        outcome := CASE WHEN FOUND THEN 'signed_in' ELSE 'not_enrolled' END;
    ELSE
        WITH failed AS (
            UPDATE sign_in_codes SET failure_count = failure_count + 1
            WHERE email = given_email AND expires_at > request_time
            RETURNING failure_count
        )
        SELECT coalesce(max_attempts - max(failure_count), 0) INTO remaining_attempts FROM failed;
        outcome := 'invalid_code';
    END IF;

    IF outcome = 'signed_in' THEN
        DELETE FROM sign_in_codes WHERE email = given_email;
        DELETE FROM auth_sessions WHERE user_id = signed_in_user_id AND expires_at <= request_time;
        INSERT INTO auth_sessions (id, user_id, created_at, expires_at)
        VALUES (gen_random_uuid(), signed_in_user_id, request_time,
            request_time + interval '30 days')
        RETURNING id INTO session_id;
    ELSIF outcome = 'not_enrolled' OR remaining_attempts = 0 THEN
        -- Expired by `created_at`: a concurrent request may carry an earlier `request_time`.
        UPDATE sign_in_codes SET expires_at = created_at - interval '1 day'
        WHERE email = given_email;
    END IF;
END
$$;

-- Returns no row for an expired or revoked session. Extends a valid one, at most once a day.
CREATE FUNCTION resolve_auth_session(session_id uuid, subject text, request_time timestamptz)
RETURNS TABLE (
    id uuid, email text, full_name text, role text, student_number text, language text,
    is_digest_enabled boolean, department_id uuid, department_name text,
    department_timezone text, department_language text, today date
) LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp ROWS 1 AS $$
BEGIN
    UPDATE auth_sessions AS renewed SET expires_at = request_time + interval '30 days'
    WHERE renewed.id = (
        SELECT s.id FROM auth_sessions AS s
        WHERE s.id = session_id
            AND s.expires_at > request_time AND s.expires_at < request_time + interval '29 days'
        FOR UPDATE SKIP LOCKED
    );
    RETURN QUERY
    SELECT u.id, u.email, u.full_name, u.role, u.student_number, u.language, u.is_digest_enabled,
        d.id, d.name, d.timezone, d.language, (request_time AT TIME ZONE d.timezone)::date
    FROM auth_sessions AS s
    JOIN users AS u ON u.id = s.user_id
    JOIN departments AS d ON d.id = u.department_id
    WHERE s.id = session_id AND s.expires_at > request_time
        AND u.auth_subject = subject AND u.active;
END
$$;

GRANT EXECUTE ON FUNCTION
    create_sign_in_code, delete_sign_in_code, verify_sign_in_code, resolve_auth_session
    TO pinard_anonymous;

CREATE FUNCTION delete_auth_session(session_id uuid) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
    DELETE FROM auth_sessions WHERE id = session_id AND user_id = get_user_id()
$$;

GRANT EXECUTE ON FUNCTION delete_auth_session TO pinard_student, pinard_consultant, pinard_head;

CREATE FUNCTION revoke_user_sessions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    DELETE FROM auth_sessions WHERE user_id = OLD.id;
    IF NEW.email <> OLD.email THEN
        NEW.auth_subject := NULL;
    END IF;
    RETURN NEW;
END
$$;

CREATE TRIGGER revoke_user_sessions BEFORE UPDATE OF email, active ON users
FOR EACH ROW WHEN (NEW.email <> OLD.email OR OLD.active AND NOT NEW.active)
EXECUTE FUNCTION revoke_user_sessions();
