-- The one definition of what counts toward a goal.

CREATE FUNCTION match_goal_ids(matched_template_id uuid, answers jsonb) RETURNS uuid[]
LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN ARRAY(
        SELECT DISTINCT goal_id FROM goal_rules
        WHERE template_id = matched_template_id AND answers @> conditions
        ORDER BY goal_id
    );
END
$$;

-- `submissions.goal_ids` stores the match, so that counting reads no answers.
CREATE FUNCTION set_submission_goal_ids() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
    NEW.goal_ids := match_goal_ids(NEW.template_id, NEW."values");
    RETURN NEW;
END
$$;

CREATE TRIGGER set_submission_goal_ids BEFORE INSERT OR UPDATE OF "values" ON submissions
FOR EACH ROW EXECUTE FUNCTION set_submission_goal_ids();

CREATE FUNCTION rematch_template_submissions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    changed_template_id uuid := coalesce(NEW.template_id, OLD.template_id);
BEGIN
    -- No other transaction can upload to a template that this one has created.
    IF EXISTS (
        SELECT FROM templates
        WHERE id = changed_template_id AND current_version = 1 AND xmin = pg_current_xact_id()::xid
    ) AND NOT EXISTS (SELECT FROM submissions WHERE template_id = changed_template_id) THEN
        RETURN NULL;
    END IF;

    -- Waits for uploads and reviews and blocks new ones, so that none misses the new rule or
    -- deadlocks with the update below.
    LOCK TABLE submissions IN EXCLUSIVE MODE;
    UPDATE submissions SET goal_ids = match_goal_ids(template_id, "values")
    WHERE template_id = changed_template_id AND goal_ids <> match_goal_ids(template_id, "values");
    RETURN NULL;
END
$$;

CREATE TRIGGER rematch_template_submissions AFTER INSERT OR DELETE ON goal_rules
FOR EACH ROW EXECUTE FUNCTION rematch_template_submissions();

-- Adds `changed_rows` to `submission_counts`, or subtracts them when the argument is -1.
CREATE FUNCTION update_submission_counts() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
    sign integer := TG_ARGV[0];
BEGIN
    -- One lock per student, taken in order, so that uploads and reviews cannot deadlock here.
    PERFORM lock_key('counts:' || student_id)
    FROM (SELECT DISTINCT student_id FROM changed_rows ORDER BY student_id) AS students;

    INSERT INTO submission_counts AS counts (department_id, student_id, enrollment_id, goal_ids,
        approved_count, pending_count, rejected_count)
    SELECT department_id, student_id, enrollment_id, goal_ids,
        sign * count(*) FILTER (WHERE status = 'approved'),
        sign * count(*) FILTER (WHERE status = 'pending'),
        sign * count(*) FILTER (WHERE status = 'rejected')
    FROM changed_rows
    GROUP BY department_id, student_id, enrollment_id, goal_ids
    ON CONFLICT (enrollment_id, goal_ids) DO UPDATE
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

CREATE VIEW goal_progress WITH (security_invoker) AS
SELECT p.id, e.internship_id, p.requirement_id, e.id AS enrollment_id, e.student_id, p.title,
    p.sort_index, p.target_count, p.approved_count, p.pending_count,
    least(100, 100 * p.approved_count / p.target_count) AS progress_percent,
    p.approved_count >= p.target_count AS is_met,
    e.status = 'active' AND get_today() BETWEEN i.start_date + 7 AND i.end_date
        AND p.approved_count + p.pending_count < 0.75 * p.target_count
            * (get_today() - i.start_date) / (i.end_date - i.start_date + 1)
        AS is_behind_schedule,
    CASE WHEN e.status = 'active' AND get_today() <= i.end_date THEN ceil(
        greatest(0, p.target_count - p.approved_count - p.pending_count)
        / greatest(1, (i.end_date - greatest(get_today(), i.start_date) + 1) / 7.0)
    )::integer END AS weekly_pace
FROM enrollments AS e
JOIN internships AS i ON i.id = e.internship_id,
LATERAL (
    SELECT g.id, g.requirement_id, g.title, g.sort_index, g.target_count,
        coalesce(c.approved_count, 0) AS approved_count,
        coalesce(c.pending_count, 0) AS pending_count
    FROM goals AS g
    LEFT JOIN (
        SELECT goal_id, sum(approved_count)::integer AS approved_count,
            sum(pending_count)::integer AS pending_count
        FROM submission_counts, unnest(goal_ids) AS goal_id
        WHERE enrollment_id = e.id
        GROUP BY goal_id
    ) AS c ON c.goal_id = g.id
    WHERE g.internship_id = e.internship_id AND g.active
    -- Keeps the subquery whole, so that each enrollment is counted once and not once per goal.
    OFFSET 0
) AS p;

GRANT SELECT ON goal_progress TO pinard_student, pinard_consultant, pinard_head;
