-- Counts over the whole degree.

-- A consultant cannot read the other enrollments of her student, so this function checks access
-- itself and returns counts only. It omits the students whom the caller may not see, and the
-- requirements for which a student has nothing.
--
-- Deactivated goals and withdrawn enrollments still count: approved care stays approved.
CREATE FUNCTION count_requirement_totals(student_ids uuid[])
RETURNS TABLE (
    student_id uuid, requirement_id uuid,
    approved_count integer, pending_count integer, prior_count integer
)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
    WITH students AS MATERIALIZED (
        SELECT student.id
        FROM users AS student
        JOIN users AS caller ON caller.department_id = student.department_id
        WHERE caller.id = (SELECT get_user_id()) AND student.id = ANY (student_ids) AND (
            caller.role = 'head' OR caller.id = student.id OR EXISTS (
                SELECT FROM enrollments AS e
                WHERE e.student_id = student.id AND e.consultant_id = caller.id
            )
        )
    ), counts AS (
        SELECT e.student_id, linked.requirement_id, c.approved_count, c.pending_count,
            0 AS prior_count
        FROM students
        JOIN enrollments AS e ON e.student_id = students.id,
        -- OFFSET 0 keeps the subquery whole, so that each enrollment is one index lookup.
        LATERAL (SELECT * FROM submission_counts WHERE enrollment_id = e.id OFFSET 0) AS c,
        -- DISTINCT counts a submission once when two of its goals share a requirement.
        LATERAL (
            SELECT DISTINCT g.requirement_id FROM goals AS g
            WHERE g.id = ANY (c.goal_ids) AND g.requirement_id IS NOT NULL
        ) AS linked
        UNION ALL
        SELECT p.student_id, p.requirement_id, 0, 0, p.credit_count
        FROM students JOIN prior_credits AS p ON p.student_id = students.id
    )
    SELECT student_id, requirement_id,
        sum(approved_count)::integer, sum(pending_count)::integer, sum(prior_count)::integer
    FROM counts
    GROUP BY student_id, requirement_id
$$;

GRANT EXECUTE ON FUNCTION count_requirement_totals
    TO pinard_student, pinard_consultant, pinard_head;
