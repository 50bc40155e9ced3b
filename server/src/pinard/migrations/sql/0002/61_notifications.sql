-- Tells every worker whose data has changed. NOTIFY ignores row policies, so a payload is one
-- recipient and nothing else: `user:<id>`, `heads:<department id>`, `department:<id>` or
-- `session:<id>`. PostgreSQL delivers equal payloads of a transaction once, after its commit.

-- The trigger's argument is a query over `changed_rows` that returns recipients.
CREATE FUNCTION notify_recipients() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    EXECUTE format(
        'SELECT count(pg_notify(''pinard_events'', recipient))
         FROM (SELECT DISTINCT recipient FROM (%s) AS source (recipient)) AS recipients
         WHERE recipient IS NOT NULL',
        TG_ARGV[0]
    );
    RETURN NULL;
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
            EXECUTE format(
                'CREATE TRIGGER %I AFTER %s ON %I REFERENCING %s TABLE AS changed_rows
                 FOR EACH STATEMENT EXECUTE FUNCTION notify_recipients(%L)',
                'notify_' || lower(operation), operation, definition.table_name,
                CASE operation WHEN 'DELETE' THEN 'OLD' ELSE 'NEW' END, definition.recipient_query
            );
        END LOOP;
    END LOOP;
END
$$;

-- A consultant's screens must drop the students who are no longer assigned to her.
CREATE TRIGGER notify_previous_consultant AFTER UPDATE ON enrollments
REFERENCING OLD TABLE AS changed_rows
FOR EACH STATEMENT
EXECUTE FUNCTION notify_recipients('SELECT ''user:'' || consultant_id FROM changed_rows');

-- Sign-ins, preferences and digests also update `users`, and concern nobody else.
CREATE TRIGGER notify_update AFTER UPDATE ON users
REFERENCING OLD TABLE AS previous_rows NEW TABLE AS current_rows
FOR EACH STATEMENT EXECUTE FUNCTION notify_recipients($$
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
