"""Reports how a change of goal rules would move the counts, without writing anything."""

from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text

from pinard.database import Transaction
from pinard.templates.schemas import GoalCountChange, RulePreviewRequest
from pinard.templates.service import get_template
from pinard.users.roles import require_role

COMPARE_COUNTS = text(
    """
    WITH proposed AS (
        SELECT goal_id, array_agg(conditions) AS conditions
        FROM jsonb_to_recordset(CAST(:rules AS jsonb)) AS rules (goal_id uuid, conditions jsonb)
        GROUP BY goal_id
    )
    SELECT g.id AS goal_id, g.title,
        count(*) FILTER (WHERE s.status = 'approved' AND is_counted) AS approved_count_before,
        count(*) FILTER (WHERE s.status = 'approved' AND will_count) AS approved_count_after,
        count(*) FILTER (WHERE s.status = 'pending' AND is_counted) AS pending_count_before,
        count(*) FILTER (WHERE s.status = 'pending' AND will_count) AS pending_count_after,
        count(DISTINCT s.student_id) FILTER (WHERE is_counted <> will_count) AS student_count
    FROM goals AS g
    LEFT JOIN proposed AS p ON p.goal_id = g.id
    JOIN submissions AS s ON s.template_id = :template_id AND s.status <> 'rejected',
    match_goal_ids(s.template_id, s."values") AS matched,
    LATERAL (
        SELECT g.id = ANY (matched.goal_ids), coalesce(s."values" @> ANY (p.conditions), false)
    ) AS matches (is_counted, will_count)
    WHERE g.id = ANY (CAST(:goal_ids AS uuid[]))
    GROUP BY g.id
    HAVING bool_or(is_counted <> will_count)
    ORDER BY g.sort_index
    """
)


def preview_rules(
    transaction: Transaction, template_id: UUID, request: RulePreviewRequest
) -> list[GoalCountChange]:
    require_role(transaction, "head")
    stored_rules = get_template(transaction, template_id).goal_rules
    changed_goal_ids = {
        rule.goal_id
        for rule in [*stored_rules, *request.goal_rules]
        if (rule in stored_rules) != (rule in request.goal_rules)
    }
    rows = transaction.session.execute(
        COMPARE_COUNTS,
        {
            "rules": to_json(request.goal_rules).decode(),
            "template_id": template_id,
            "goal_ids": list(changed_goal_ids),
        },
    )
    return [GoalCountChange.model_validate(row) for row in rows]
