-- The one definition of what counts toward a goal.

-- Returns one row. As a table function it is inlined into the calling query; a scalar one is not.
CREATE FUNCTION match_goal_ids(matched_template_id uuid, answers jsonb)
RETURNS TABLE (goal_ids uuid[]) LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT ARRAY(
        SELECT DISTINCT goal_id FROM goal_rules
        WHERE template_id = matched_template_id AND answers @> conditions
        ORDER BY goal_id
    )
    -- Keeps the subquery whole, so that it runs once per row and not once per reference.
    OFFSET 0
$$;

GRANT EXECUTE ON FUNCTION match_goal_ids TO pinard_student, pinard_consultant, pinard_head;

-- Adds `changed_rows` to `submission_counts`, or subtracts them when the argument is -1.
CREATE FUNCTION update_submission_counts() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    sign integer := TG_ARGV[0];
BEGIN
    -- Waits for a recount, so that the rows are matched with the rules that it has applied. With a
    -- lock per template, a transaction of two statements would take its locks out of order.
    PERFORM lock_key_shared('rules:' || department_id)
    FROM (SELECT DISTINCT department_id FROM changed_rows) AS departments;
    -- One lock per student, taken in order, so that uploads and reviews cannot deadlock here.
    PERFORM lock_key('counts:' || student_id)
    FROM (SELECT DISTINCT student_id FROM changed_rows ORDER BY student_id) AS students;

    INSERT INTO submission_counts AS counts (department_id, student_id, enrollment_id, template_id,
        goal_ids, approved_count, pending_count, rejected_count)
    SELECT department_id, student_id, enrollment_id, template_id, goal_ids,
        sign * count(*) FILTER (WHERE status = 'approved'),
        sign * count(*) FILTER (WHERE status = 'pending'),
        sign * count(*) FILTER (WHERE status = 'rejected')
    FROM changed_rows, match_goal_ids(template_id, "values")
    GROUP BY department_id, student_id, enrollment_id, template_id, goal_ids
    ON CONFLICT (enrollment_id, template_id, goal_ids) DO UPDATE
    SET approved_count = counts.approved_count + excluded.approved_count,
        pending_count = counts.pending_count + excluded.pending_count,
        rejected_count = counts.rejected_count + excluded.rejected_count;
    RETURN NULL;
END
$$;

CREATE TRIGGER count_inserted_rows AFTER INSERT ON submissions
REFERENCING NEW TABLE AS changed_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_submission_counts('1');

CREATE TRIGGER count_updated_rows AFTER UPDATE ON submissions
REFERENCING NEW TABLE AS changed_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_submission_counts('1');

CREATE TRIGGER discount_replaced_rows AFTER UPDATE ON submissions
REFERENCING OLD TABLE AS changed_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_submission_counts('-1');

-- The API deletes no submission, but an operator can.
CREATE TRIGGER discount_deleted_rows AFTER DELETE ON submissions
REFERENCING OLD TABLE AS changed_rows
FOR EACH STATEMENT EXECUTE FUNCTION update_submission_counts('-1');

-- Replaces the counts of a template. It writes no submission.
CREATE FUNCTION recount_template(counted_template_id uuid) RETURNS void LANGUAGE sql AS $$
    SELECT lock_key('rules:' || department_id) FROM templates WHERE id = counted_template_id;

    DELETE FROM submission_counts WHERE template_id = counted_template_id;
    INSERT INTO submission_counts (department_id, student_id, enrollment_id, template_id,
        goal_ids, approved_count, pending_count, rejected_count)
    SELECT department_id, student_id, enrollment_id, template_id, goal_ids,
        count(*) FILTER (WHERE status = 'approved'),
        count(*) FILTER (WHERE status = 'pending'),
        count(*) FILTER (WHERE status = 'rejected')
    FROM submissions, match_goal_ids(template_id, "values")
    WHERE template_id = counted_template_id
    GROUP BY department_id, student_id, enrollment_id, template_id, goal_ids;
$$;

CREATE FUNCTION recount_changed_templates() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    PERFORM recount_template(template_id)
    FROM (SELECT DISTINCT template_id FROM changed_rows) AS templates;
    RETURN NULL;
END
$$;

CREATE TRIGGER recount_inserted_rules AFTER INSERT ON goal_rules
REFERENCING NEW TABLE AS changed_rows
FOR EACH STATEMENT EXECUTE FUNCTION recount_changed_templates();

CREATE TRIGGER recount_deleted_rules AFTER DELETE ON goal_rules
REFERENCING OLD TABLE AS changed_rows
FOR EACH STATEMENT EXECUTE FUNCTION recount_changed_templates();

-- Without this the planner takes the row policy's department for a further restriction, expects
-- one goal per internship, and chooses a nested loop below.
CREATE STATISTICS goals_by_internship (dependencies) ON internship_id, department_id FROM goals;

CREATE VIEW goal_progress WITH (security_invoker) AS
SELECT p.id, e.internship_id, p.requirement_id, e.id AS enrollment_id, e.student_id, p.title,
    p.sort_index, p.target_count, p.approved_count, p.pending_count,
    least(100, 100 * p.approved_count / p.target_count) AS progress_percent,
    p.approved_count >= p.target_count AS is_met,
    -- Under three quarters of the target's elapsed share, cross-multiplied to stay in integers.
    e.status = 'active' AND today BETWEEN i.start_date + 7 AND i.end_date
        AND 4::bigint * (p.approved_count + p.pending_count) * (i.end_date - i.start_date + 1)
            < 3 * p.target_count * (today - i.start_date)
        AS is_behind_schedule,
    CASE WHEN e.status = 'active' AND today <= i.end_date THEN ceil(
        greatest(0, p.target_count - p.approved_count - p.pending_count)
        / greatest(1, (i.end_date - greatest(today, i.start_date) + 1) / 7.0)
    )::integer END AS weekly_pace
FROM enrollments AS e
JOIN internships AS i ON i.id = e.internship_id,
(SELECT (SELECT get_today())) AS calendar (today),
LATERAL (
    SELECT g.id, g.requirement_id, g.title, g.sort_index, g.target_count,
        coalesce(c.approved_count, 0) AS approved_count,
        coalesce(c.pending_count, 0) AS pending_count
    FROM goals AS g
    LEFT JOIN (
        SELECT goal_id, sum(approved_count)::integer AS approved_count,
            sum(pending_count)::integer AS pending_count
        FROM (
            SELECT unnest(goal_ids) AS goal_id, approved_count, pending_count
            FROM submission_counts WHERE enrollment_id = e.id
        ) AS counts
        GROUP BY goal_id
    ) AS c ON c.goal_id = g.id
    WHERE g.internship_id = e.internship_id AND g.active
    -- Keeps the subquery whole, so that each enrollment is counted once and not once per goal.
    OFFSET 0
) AS p;

GRANT SELECT ON goal_progress TO pinard_student, pinard_consultant, pinard_head;
