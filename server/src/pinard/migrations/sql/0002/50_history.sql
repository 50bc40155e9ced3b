-- Triggers keep every superseded revision and every decision, whichever code writes the row.

CREATE FUNCTION archive_revision() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO submission_revisions (submission_id, revision, department_id, enrollment_id,
        student_id, "values", submitted_at)
    VALUES (OLD.id, OLD.revision, OLD.department_id, OLD.enrollment_id,
        OLD.student_id, OLD."values", OLD.submitted_at);
    RETURN NULL;
END
$$;

CREATE TRIGGER archive_revision AFTER UPDATE OF revision ON submissions
FOR EACH ROW WHEN (NEW.revision <> OLD.revision) EXECUTE FUNCTION archive_revision();

CREATE FUNCTION archive_review() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    INSERT INTO reviews (department_id, submission_id, enrollment_id, student_id, revision,
        action, reviewer_id, comment, submitted_at, reviewed_at)
    VALUES (NEW.department_id, NEW.id, NEW.enrollment_id, NEW.student_id, NEW.revision,
        CASE NEW.status WHEN 'pending' THEN 'reverted' ELSE NEW.status END,
        NEW.reviewer_id, NEW.review_comment, NEW.submitted_at, NEW.reviewed_at);
    RETURN NULL;
END
$$;

CREATE TRIGGER archive_review AFTER UPDATE OF status ON submissions
FOR EACH ROW WHEN (NEW.status <> OLD.status AND NEW.reviewer_id IS NOT NULL)
EXECUTE FUNCTION archive_review();

CREATE VIEW submissions_with_history WITH (security_invoker) AS
SELECT s.id, s.enrollment_id, s.student_id, s.template_id, s.template_version, s.revision,
    s.status, s.started_on, s.is_late, s.submitted_at, s.reviewed_at, s.review_comment,
    s."values", s.redacted_keys, matched.goal_ids,
    (
        SELECT json_agg(
            (SELECT entry FROM (SELECT action, at, revision, actor_id, actor_name, comment) AS entry)
            ORDER BY revision, review_id NULLS FIRST
        )
        FROM (
            SELECT CASE revision WHEN 1 THEN 'submitted' ELSE 'resubmitted' END AS action,
                submitted_at AS at, revision, NULL::bigint AS review_id,
                NULL::uuid AS actor_id, NULL AS actor_name, NULL AS comment
            FROM (
                SELECT s.revision, s.submitted_at
                UNION ALL
                SELECT revision, submitted_at FROM submission_revisions
                WHERE s.revision > 1 AND submission_id = s.id
            ) AS revisions
            UNION ALL
            SELECT action, reviewed_at, revision, r.id, reviewer_id,
                -- Uncorrelated, so the names are read once per statement.
                (SELECT jsonb_object_agg(id, full_name) FROM users) ->> reviewer_id::text, comment
            FROM reviews AS r
            WHERE submission_id = s.id
        ) AS events
    ) AS history
FROM submissions AS s, match_goal_ids(s.template_id, s."values") AS matched;

GRANT SELECT ON submissions_with_history TO pinard_student, pinard_consultant, pinard_head;
