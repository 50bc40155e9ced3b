-- Tells every worker whose data has changed. NOTIFY ignores row policies, so a payload is one
-- recipient and nothing else: `user:<id>`, `heads:<department id>`, `department:<id>` or
-- `session:<id>`. PostgreSQL delivers equal payloads of a transaction once, after its commit.

-- Creates a trigger that notifies the recipients that `recipient_query` returns. Each trigger has
-- its own function, because PostgreSQL would plan a query passed as an argument on every call.
CREATE PROCEDURE create_notification_trigger(
    name text, table_name text, operation text, transition_tables text, recipient_query text
) LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format($definition$
        CREATE FUNCTION %1$I() RETURNS trigger
        LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $body$
        BEGIN
            PERFORM pg_notify('pinard_events', recipient)
            FROM (SELECT DISTINCT recipient FROM (%5$s) AS source (recipient)) AS recipients
            WHERE recipient IS NOT NULL;
            RETURN NULL;
        END
        $body$;

        CREATE TRIGGER %1$I AFTER %3$s ON %2$I REFERENCING %4$s
        FOR EACH STATEMENT EXECUTE FUNCTION %1$I();
    $definition$, name, table_name, operation, transition_tables, recipient_query);
END
$$;

DO $$
DECLARE
    heads CONSTANT text := 'SELECT ''heads:'' || department_id FROM changed_rows';
    -- Followed by a relation with the columns of `enrollments`.
    heads_and_members CONSTANT text :=
        heads || ' UNION ALL SELECT ''user:'' || unnest(ARRAY[student_id, consultant_id]) FROM ';
    internship_members CONSTANT text := heads_and_members
        || 'enrollments WHERE internship_id IN (SELECT internship_id FROM changed_rows)';
    template_members CONSTANT text := heads_and_members
        || 'enrollments WHERE internship_id IN (SELECT internship_id FROM templates
            WHERE id IN (SELECT template_id FROM changed_rows))';
    definition record;
    operation text;
BEGIN
    FOR definition IN SELECT * FROM (VALUES
        ('submissions', ARRAY['INSERT', 'UPDATE'], heads_and_members
            || 'enrollments WHERE id IN (SELECT enrollment_id FROM changed_rows)'),
        ('problem_reports', ARRAY['INSERT', 'UPDATE'], heads
            || ' UNION ALL SELECT ''user:'' || reporter_id FROM changed_rows'),
        ('enrollments', ARRAY['INSERT', 'UPDATE'], heads_and_members || 'changed_rows'),
        ('users', ARRAY['INSERT'], heads),
        ('courses', ARRAY['INSERT', 'UPDATE'], heads_and_members
            || 'enrollments WHERE internship_id IN (SELECT id FROM internships
                WHERE course_id IN (SELECT id FROM changed_rows))'),
        ('internships', ARRAY['INSERT', 'UPDATE'], heads_and_members
            || 'enrollments WHERE internship_id IN (SELECT id FROM changed_rows)'),
        ('goals', ARRAY['INSERT', 'UPDATE'], internship_members),
        ('templates', ARRAY['INSERT', 'UPDATE'], internship_members),
        ('goal_rules', ARRAY['INSERT', 'DELETE'], template_members),
        ('requirements', ARRAY['INSERT', 'UPDATE'],
            'SELECT ''department:'' || department_id FROM changed_rows'),
        ('prior_credits', ARRAY['INSERT', 'DELETE'], heads_and_members
            || 'enrollments WHERE student_id IN (SELECT student_id FROM changed_rows)'),
        ('auth_sessions', ARRAY['DELETE'], 'SELECT ''session:'' || id FROM changed_rows')
    ) AS definitions (table_name, operations, recipient_query) LOOP
        FOREACH operation IN ARRAY definition.operations LOOP
            CALL create_notification_trigger(
                'notify_' || definition.table_name || '_' || lower(operation),
                definition.table_name, operation,
                CASE operation WHEN 'DELETE' THEN 'OLD' ELSE 'NEW' END || ' TABLE AS changed_rows',
                definition.recipient_query
            );
        END LOOP;
    END LOOP;
END
$$;

-- A consultant's screens must drop the students who are no longer assigned to her.
CALL create_notification_trigger(
    'notify_previous_consultant', 'enrollments', 'UPDATE', 'OLD TABLE AS changed_rows',
    'SELECT ''user:'' || consultant_id FROM changed_rows'
);

-- Sign-ins, preferences and digests also update `users`, and concern nobody else.
CALL create_notification_trigger(
    'notify_users_update', 'users', 'UPDATE',
    'OLD TABLE AS previous_rows NEW TABLE AS current_rows', $$
    SELECT unnest(ARRAY[
        'heads:' || u.department_id, 'user:' || u.id,
        'user:' || e.student_id, 'user:' || e.consultant_id
    ])
    FROM current_rows AS u
    JOIN previous_rows AS p USING (id)
    LEFT JOIN enrollments AS e ON u.id IN (e.student_id, e.consultant_id)
    WHERE (u.email, u.full_name, u.student_number, u.graduation_year, u.active)
        IS DISTINCT FROM (p.email, p.full_name, p.student_number, p.graduation_year, p.active)
$$);
