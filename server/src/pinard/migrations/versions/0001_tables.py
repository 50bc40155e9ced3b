"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001_tables"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "departments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.CheckConstraint("language IN ('en', 'tr')", name=op.f("ck_departments_language")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_departments")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("client_address", sa.Text(), nullable=False),
        sa.Column("is_known_email", sa.Boolean(), nullable=False),
        sa.Column("is_mailed", sa.Boolean(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(
        op.f("ix_sign_in_codes_client_address"), "sign_in_codes", ["client_address"], unique=False
    )
    op.create_index(
        op.f("ix_sign_in_codes_created_at"), "sign_in_codes", ["created_at"], unique=False
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "courses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("term", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_courses_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_courses")),
        sa.UniqueConstraint("id", "department_id", name=op.f("uq_courses_id_department_id")),
    )
    op.create_table(
        "requirements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("target_count", sa.Integer(), nullable=False),
        sa.Column("is_mandatory", sa.Boolean(), nullable=False),
        sa.Column("alternative_target_count", sa.Integer(), nullable=True),
        sa.Column("alternative_requirement_id", sa.Uuid(), nullable=True),
        sa.Column("alternative_other_count", sa.Integer(), nullable=True),
        sa.Column("preset_key", sa.Text(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "num_nulls(alternative_target_count, alternative_requirement_id, "
            "alternative_other_count) IN (0, 3)",
            name=op.f("ck_requirements_alternative"),
        ),
        sa.ForeignKeyConstraint(
            ["alternative_requirement_id", "department_id"],
            ["requirements.id", "requirements.department_id"],
            name=op.f("fk_requirements_alternative_requirement_id"),
        ),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_requirements_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requirements")),
        sa.UniqueConstraint(
            "department_id", "preset_key", name=op.f("uq_requirements_department_id_preset_key")
        ),
        sa.UniqueConstraint("id", "department_id", name=op.f("uq_requirements_id_department_id")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("student_number", sa.Text(), nullable=True),
        sa.Column("graduation_year", sa.Integer(), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_digest_enabled", sa.Boolean(), nullable=False),
        sa.Column("digest_sent_on", sa.Date(), nullable=True),
        sa.Column("auth_subject", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("language IN ('en', 'tr')", name=op.f("ck_users_language")),
        sa.CheckConstraint("role IN ('student', 'consultant', 'head')", name=op.f("ck_users_role")),
        sa.CheckConstraint("email = lower(email)", name=op.f("ck_users_email")),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_users_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        sa.UniqueConstraint(
            "department_id", "student_number", name=op.f("uq_users_department_id_student_number")
        ),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("id", "department_id", name=op.f("uq_users_id_department_id")),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id", "department_id"],
            ["users.id", "users.department_id"],
            name=op.f("fk_audit_events_actor_id"),
        ),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_audit_events_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_actor_id_at_id"),
        "audit_events",
        ["actor_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_department_id_at_id"),
        "audit_events",
        ["department_id", "at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_audit_events_entity_id"), "audit_events", ["entity_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "internships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("course_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("code_key", sa.Text(), nullable=False),
        sa.Column("site_name", sa.Text(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("late_upload_until", sa.Date(), nullable=False),
        sa.Column("is_closed", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column(
            "closed_enrollment_ids",
            postgresql.ARRAY(sa.Uuid()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "start_date <= end_date AND end_date <= late_upload_until",
            name=op.f("ck_internships_dates"),
        ),
        sa.ForeignKeyConstraint(
            ["course_id", "department_id"],
            ["courses.id", "courses.department_id"],
            name=op.f("fk_internships_course_id"),
        ),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_internships_department_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_internships")),
        sa.UniqueConstraint("id", "department_id", name=op.f("uq_internships_id_department_id")),
    )
    op.create_index(
        "uq_internships_department_id_code",
        "internships",
        ["department_id", "code_key"],
        unique=True,
    )
    op.create_table(
        "prior_credits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("requirement_id", sa.Uuid(), nullable=False),
        sa.Column("credit_count", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("recorded_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("credit_count > 0", name=op.f("ck_prior_credits_credit_count")),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_prior_credits_department_id")
        ),
        sa.ForeignKeyConstraint(
            ["recorded_by_id", "department_id"],
            ["users.id", "users.department_id"],
            name=op.f("fk_prior_credits_recorded_by_id"),
        ),
        sa.ForeignKeyConstraint(
            ["requirement_id", "department_id"],
            ["requirements.id", "requirements.department_id"],
            name=op.f("fk_prior_credits_requirement_id"),
        ),
        sa.ForeignKeyConstraint(
            ["student_id", "department_id"],
            ["users.id", "users.department_id"],
            name=op.f("fk_prior_credits_student_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_prior_credits")),
    )
    op.create_index(
        op.f("ix_prior_credits_student_id"), "prior_credits", ["student_id"], unique=False
    )
    op.create_table(
        "problem_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("screenshot", sa.LargeBinary(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("reply", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "category IN ('app_error', 'form_content', 'placement', 'other')",
            name=op.f("ck_problem_reports_category"),
        ),
        sa.CheckConstraint(
            "status IN ('open', 'in_progress', 'closed')", name=op.f("ck_problem_reports_status")
        ),
        sa.CheckConstraint("length(text) <= 2000", name=op.f("ck_problem_reports_text")),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_problem_reports_department_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id", "department_id"],
            ["users.id", "users.department_id"],
            name=op.f("fk_problem_reports_reporter_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_problem_reports")),
    )
    op.create_index(
        op.f("ix_problem_reports_department_id_created_at_id"),
        "problem_reports",
        ["department_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_problem_reports_reporter_id"), "problem_reports", ["reporter_id"], unique=False
    )
    op.create_table(
        "enrollments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("internship_id", sa.Uuid(), nullable=False),
        sa.Column("consultant_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('active', 'completed', 'withdrawn')", name=op.f("ck_enrollments_status")
        ),
        sa.ForeignKeyConstraint(
            ["consultant_id", "department_id"],
            ["users.id", "users.department_id"],
            name=op.f("fk_enrollments_consultant_id"),
        ),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_enrollments_department_id")
        ),
        sa.ForeignKeyConstraint(
            ["internship_id", "department_id"],
            ["internships.id", "internships.department_id"],
            name=op.f("fk_enrollments_internship_id"),
        ),
        sa.ForeignKeyConstraint(
            ["student_id", "department_id"],
            ["users.id", "users.department_id"],
            name=op.f("fk_enrollments_student_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_enrollments")),
        sa.UniqueConstraint(
            "id",
            "student_id",
            "department_id",
            name=op.f("uq_enrollments_id_student_id_department_id"),
        ),
        sa.UniqueConstraint(
            "student_id", "internship_id", name=op.f("uq_enrollments_student_id_internship_id")
        ),
    )
    op.create_index(
        op.f("ix_enrollments_consultant_id"), "enrollments", ["consultant_id"], unique=False
    )
    op.create_index(
        op.f("ix_enrollments_department_id_internship_id"),
        "enrollments",
        ["department_id", "internship_id"],
        unique=False,
    )
    op.create_table(
        "goals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("internship_id", sa.Uuid(), nullable=False),
        sa.Column("requirement_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("target_count", sa.Integer(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("target_count BETWEEN 1 AND 500", name=op.f("ck_goals_target_count")),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_goals_department_id")
        ),
        sa.ForeignKeyConstraint(
            ["internship_id", "department_id"],
            ["internships.id", "internships.department_id"],
            name=op.f("fk_goals_internship_id"),
        ),
        sa.ForeignKeyConstraint(
            ["requirement_id", "department_id"],
            ["requirements.id", "requirements.department_id"],
            name=op.f("fk_goals_requirement_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_goals")),
        sa.UniqueConstraint("id", "department_id", name=op.f("uq_goals_id_department_id")),
    )
    op.create_index(op.f("ix_goals_internship_id"), "goals", ["internship_id"], unique=False)
    op.create_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("internship_id", sa.Uuid(), nullable=False),
        sa.Column("current_version", sa.Integer(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("preset_key", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_templates_department_id")
        ),
        sa.ForeignKeyConstraint(
            ["internship_id", "department_id"],
            ["internships.id", "internships.department_id"],
            name=op.f("fk_templates_internship_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_templates")),
        sa.UniqueConstraint("id", "department_id", name=op.f("uq_templates_id_department_id")),
        sa.UniqueConstraint(
            "internship_id", "preset_key", name=op.f("uq_templates_internship_id_preset_key")
        ),
    )
    op.create_table(
        "goal_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("goal_id", sa.Uuid(), nullable=False),
        sa.Column("conditions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_goal_rules_department_id")
        ),
        sa.ForeignKeyConstraint(
            ["goal_id", "department_id"],
            ["goals.id", "goals.department_id"],
            name=op.f("fk_goal_rules_goal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["template_id", "department_id"],
            ["templates.id", "templates.department_id"],
            name=op.f("fk_goal_rules_template_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_goal_rules")),
    )
    op.create_index(op.f("ix_goal_rules_template_id"), "goal_rules", ["template_id"], unique=False)
    op.create_table(
        "template_versions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("fields", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_template_versions_department_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id", "department_id"],
            ["templates.id", "templates.department_id"],
            name=op.f("fk_template_versions_template_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_template_versions")),
        sa.UniqueConstraint(
            "template_id", "version", name=op.f("uq_template_versions_template_id_version")
        ),
    )
    op.create_table(
        "submissions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("enrollment_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("template_version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("status", sa.Text(), server_default="pending", nullable=False),
        sa.Column("values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "redacted_keys", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("started_on", sa.Date(), nullable=False),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=True),
        sa.Column("review_comment", sa.Text(), nullable=True),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "status IN ('pending', 'approved', 'rejected')", name=op.f("ck_submissions_status")
        ),
        sa.ForeignKeyConstraint(
            ["department_id"], ["departments.id"], name=op.f("fk_submissions_department_id")
        ),
        sa.ForeignKeyConstraint(
            ["enrollment_id", "student_id", "department_id"],
            ["enrollments.id", "enrollments.student_id", "enrollments.department_id"],
            name=op.f("fk_submissions_enrollment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id", "department_id"],
            ["users.id", "users.department_id"],
            name=op.f("fk_submissions_reviewer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["template_id", "template_version"],
            ["template_versions.template_id", "template_versions.version"],
            name=op.f("fk_submissions_template_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_submissions")),
    )
    op.create_index(
        op.f("ix_submissions_department_id_submitted_at_id"),
        "submissions",
        ["department_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_submissions_enrollment_id_submitted_at"),
        "submissions",
        ["enrollment_id", "submitted_at"],
        unique=False,
    )
    op.create_index(
        "ix_submissions_pending",
        "submissions",
        ["department_id", "submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_submissions_rejected",
        "submissions",
        ["department_id", "submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'rejected'"),
    )
    op.create_index(
        op.f("ix_submissions_student_id_submitted_at_id"),
        "submissions",
        ["student_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_submissions_template_id_submitted_at_id"),
        "submissions",
        ["template_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("enrollment_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("reviewer_id", sa.Uuid(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "action IN ('approved', 'rejected', 'reverted')", name=op.f("ck_reviews_action")
        ),
        sa.ForeignKeyConstraint(
            ["reviewer_id", "department_id"],
            ["users.id", "users.department_id"],
            name=op.f("fk_reviews_reviewer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["submission_id"], ["submissions.id"], name=op.f("fk_reviews_submission_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
    )
    op.create_index(
        op.f("ix_reviews_department_id_reviewed_at"),
        "reviews",
        ["department_id", "reviewed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reviews_enrollment_id_reviewed_at"),
        "reviews",
        ["enrollment_id", "reviewed_at"],
        unique=False,
        postgresql_include=["department_id", "action", "reviewer_id", "submitted_at"],
    )
    op.create_index(
        op.f("ix_reviews_student_id_reviewer_id"),
        "reviews",
        ["student_id", "reviewer_id"],
        unique=False,
    )
    op.create_index(op.f("ix_reviews_submission_id"), "reviews", ["submission_id"], unique=False)
    op.create_table(
        "submission_revisions",
        sa.Column("submission_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("enrollment_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["submission_id"],
            ["submissions.id"],
            name=op.f("fk_submission_revisions_submission_id"),
        ),
        sa.PrimaryKeyConstraint("submission_id", "revision", name=op.f("pk_submission_revisions")),
    )
    op.create_index(
        op.f("ix_submission_revisions_student_id"),
        "submission_revisions",
        ["student_id"],
        unique=False,
    )
    op.create_table(
        "submission_counts",
        sa.Column("enrollment_id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column("goal_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=False),
        sa.Column("student_id", sa.Uuid(), nullable=False),
        sa.Column("approved_count", sa.Integer(), nullable=False),
        sa.Column("pending_count", sa.Integer(), nullable=False),
        sa.Column("rejected_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "enrollment_id", "template_id", "goal_ids", name=op.f("pk_submission_counts")
        ),
    )
    op.create_index(
        op.f("ix_submission_counts_student_id"), "submission_counts", ["student_id"], unique=False
    )
    op.create_index(
        op.f("ix_submission_counts_template_id"), "submission_counts", ["template_id"], unique=False
    )
