-- Access to people and to what a head sets up.
-- `(SELECT get_user_id())` is evaluated once per statement; a bare call runs once per row.

DO $$
DECLARE
    table_name text;
BEGIN
    FOR table_name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' LOOP
        EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
    END LOOP;

    -- A head manages these tables within her department; the grants below limit the commands.
    FOREACH table_name IN ARRAY ARRAY[
        'users', 'courses', 'internships', 'enrollments', 'goals', 'templates',
        'template_versions', 'goal_rules', 'requirements', 'prior_credits'
    ] LOOP
        EXECUTE format('GRANT SELECT, INSERT ON %I TO pinard_head', table_name);
        EXECUTE format(
            'CREATE POLICY head_access ON %I TO pinard_head
             USING (department_id = (SELECT get_department_id()))',
            table_name
        );
    END LOOP;
END
$$;

GRANT UPDATE ON courses, internships, goals, templates, requirements TO pinard_head;
GRANT UPDATE (consultant_id, status) ON enrollments TO pinard_head;
GRANT UPDATE (email, full_name, student_number, graduation_year, active) ON users TO pinard_head;
GRANT DELETE ON goal_rules, prior_credits TO pinard_head;

GRANT SELECT ON courses, internships, enrollments, goals, templates, template_versions,
    goal_rules, requirements, prior_credits TO pinard_student, pinard_consultant;

CREATE POLICY student_read ON enrollments FOR SELECT TO pinard_student
USING (student_id = (SELECT get_user_id()));
CREATE POLICY consultant_read ON enrollments FOR SELECT TO pinard_consultant
USING (consultant_id = (SELECT get_user_id()));

-- Each subquery below is itself filtered by the policies of the table that it reads.
CREATE POLICY member_read ON internships FOR SELECT TO pinard_student, pinard_consultant
USING (id = ANY (ARRAY(SELECT internship_id FROM enrollments)));
CREATE POLICY member_read ON courses FOR SELECT TO pinard_student, pinard_consultant
USING (id = ANY (ARRAY(SELECT course_id FROM internships)));
CREATE POLICY member_read ON goals FOR SELECT TO pinard_student, pinard_consultant
USING (internship_id = ANY (ARRAY(SELECT DISTINCT internship_id FROM enrollments)));
CREATE POLICY member_read ON templates FOR SELECT TO pinard_student, pinard_consultant
USING (internship_id = ANY (ARRAY(SELECT DISTINCT internship_id FROM enrollments)));
CREATE POLICY member_read ON template_versions FOR SELECT TO pinard_student, pinard_consultant
USING (template_id = ANY (ARRAY(SELECT id FROM templates)));
CREATE POLICY member_read ON goal_rules FOR SELECT TO pinard_student, pinard_consultant
USING (template_id = ANY (ARRAY(SELECT id FROM templates)));
CREATE POLICY member_read ON requirements FOR SELECT TO pinard_student, pinard_consultant
USING (department_id = (SELECT get_department_id()));
CREATE POLICY member_read ON prior_credits FOR SELECT TO pinard_student, pinard_consultant
USING (student_id = ANY (ARRAY(SELECT student_id FROM enrollments)));

-- A student reads names only: her own, and those of her consultants and reviewers.
GRANT SELECT (id, full_name) ON users TO pinard_student;
CREATE POLICY student_read ON users FOR SELECT TO pinard_student
USING (id = ANY (ARRAY(
    SELECT get_user_id()
    UNION SELECT consultant_id FROM enrollments
    UNION SELECT reviewer_id FROM reviews
)));

GRANT SELECT ON users TO pinard_consultant;
CREATE POLICY consultant_read ON users FOR SELECT TO pinard_consultant
USING (
    department_id = (SELECT get_department_id())
    AND (role <> 'student' OR id IN (SELECT student_id FROM enrollments))
);

GRANT UPDATE (language, is_digest_enabled) ON users
    TO pinard_student, pinard_consultant, pinard_head;
CREATE POLICY own_preferences ON users FOR UPDATE TO pinard_student, pinard_consultant
USING (id = (SELECT get_user_id()));

-- Tells a head which addresses are in use in any department, and nothing else about them.
CREATE FUNCTION find_taken_emails(emails text[]) RETURNS SETOF text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    SELECT email FROM users WHERE email = ANY (emails)
$$;
GRANT EXECUTE ON FUNCTION find_taken_emails TO pinard_head;
