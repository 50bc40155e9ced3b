-- Access to submissions, their history, problem reports and audit events.

DO $$
DECLARE
    table_name text;
BEGIN
    FOREACH table_name IN ARRAY
        ARRAY['submissions', 'submission_revisions', 'submission_counts', 'reviews']
    LOOP
        EXECUTE format($policies$
            GRANT SELECT ON %1$I TO pinard_student, pinard_consultant, pinard_head;
            CREATE POLICY student_read ON %1$I FOR SELECT TO pinard_student
            USING (student_id = (SELECT get_user_id()));
            CREATE POLICY consultant_read ON %1$I FOR SELECT TO pinard_consultant
            USING (
                department_id = (SELECT get_department_id())
                AND enrollment_id IN (SELECT id FROM enrollments)
            );
            CREATE POLICY head_read ON %1$I FOR SELECT TO pinard_head
            USING (department_id = (SELECT get_department_id()));
        $policies$, table_name);
    END LOOP;
END
$$;

GRANT INSERT (id, department_id, student_id, enrollment_id, template_id, template_version,
    revision, "values", started_on, is_late, submitted_at, updated_at)
    ON submissions TO pinard_student;
CREATE POLICY student_submit ON submissions FOR INSERT TO pinard_student
WITH CHECK (student_id = (SELECT get_user_id()));

GRANT UPDATE (revision, "values", is_late, submitted_at) ON submissions TO pinard_student;
GRANT UPDATE (status, reviewer_id, review_comment, reviewed_at, updated_at) ON submissions
    TO pinard_student, pinard_consultant, pinard_head;

CREATE POLICY student_resubmit ON submissions FOR UPDATE TO pinard_student
USING (student_id = (SELECT get_user_id()) AND status <> 'approved')
WITH CHECK (status = 'pending' AND reviewer_id IS NULL);

CREATE POLICY consultant_review ON submissions FOR UPDATE TO pinard_consultant
USING (enrollment_id IN (SELECT id FROM enrollments) AND status = 'pending')
WITH CHECK (status <> 'pending' AND reviewer_id = (SELECT get_user_id()));

CREATE POLICY head_review ON submissions FOR UPDATE TO pinard_head
USING (department_id = (SELECT get_department_id()))
WITH CHECK (reviewer_id = (SELECT get_user_id()));

GRANT SELECT ON problem_reports TO pinard_student, pinard_head;
GRANT INSERT ON problem_reports TO pinard_student;
GRANT UPDATE (status, reply, updated_at) ON problem_reports TO pinard_head;
CREATE POLICY reporter_access ON problem_reports TO pinard_student
USING (reporter_id = (SELECT get_user_id()))
WITH CHECK (reporter_id = (SELECT get_user_id()) AND status = 'open' AND reply IS NULL);
CREATE POLICY head_access ON problem_reports TO pinard_head
USING (department_id = (SELECT get_department_id()));

GRANT INSERT ON audit_events TO pinard_student, pinard_consultant, pinard_head;
CREATE POLICY actor_append ON audit_events FOR INSERT
TO pinard_student, pinard_consultant, pinard_head
WITH CHECK (actor_id = (SELECT get_user_id()));
GRANT SELECT ON audit_events TO pinard_head;
CREATE POLICY head_read ON audit_events FOR SELECT TO pinard_head
USING (department_id = (SELECT get_department_id()));
