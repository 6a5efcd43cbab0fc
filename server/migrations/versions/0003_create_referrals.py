"""Create referrals, their history and saved views."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "referrals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("external_id", sa.Text(), nullable=False),
        sa.Column("service_line", sa.String(40), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("reviewed_by", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("patient_first", sa.Text(), nullable=False),
        sa.Column("patient_last", sa.Text(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=False),
        sa.Column("patient_phone", sa.Text(), nullable=True),
        sa.Column("patient_address", sa.Text(), nullable=True),
        sa.Column("source_facility", sa.Text(), nullable=False),
        sa.Column("source_contact_name", sa.Text(), nullable=True),
        sa.Column("source_contact_phone", sa.Text(), nullable=True),
        sa.Column("channel", sa.String(40), nullable=True),
        sa.Column("ordering_physician", sa.Text(), nullable=True),
        sa.Column("ordering_physician_npi", sa.Text(), nullable=True),
        sa.Column("diagnoses", postgresql.JSONB(), nullable=False),
        sa.Column("requested_start", sa.Date(), nullable=True),
        sa.Column("ordered_start", sa.Date(), nullable=True),
        sa.Column("discharge_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("received_on", sa.Date(), nullable=False),
        sa.Column("patient_match_key", sa.Text(), nullable=False),
        sa.Column("assessment_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_action_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("loss_reason_code", sa.String(40), nullable=True),
        sa.Column(
            "start_date_sort_key",
            sa.Date(),
            sa.Computed("COALESCE(requested_start, '9999-01-01'::date)", persisted=True),
            nullable=False,
        ),
        sa.Column("open_flag_count", sa.Integer(), nullable=False),
        sa.Column("last_message_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["agency_id"], ["agencies.id"]),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("agency_id", "external_id"),
    )
    op.create_index(
        "ix_referrals_agency_id_patient_match_key", "referrals", ["agency_id", "patient_match_key"]
    )
    op.create_index(
        "ix_referrals_received", "referrals", ["agency_id", "received_at", "id", "received_on"]
    )
    op.create_index(
        "ix_referrals_start_date",
        "referrals",
        [
            "agency_id",
            "start_date_sort_key",
            "id",
            "branch_id",
            "status",
            "assignee_id",
            "received_on",
            "source_facility",
        ],
    )
    op.create_index(
        "ix_referrals_agency_id_status_received_at_id",
        "referrals",
        ["agency_id", "status", "received_at", "id"],
    )
    op.create_index(
        "ix_referrals_agency_id_updated_at_id", "referrals", ["agency_id", "updated_at", "id"]
    )
    op.create_index(
        "ix_referrals_assessment_due",
        "referrals",
        ["agency_id", "assessment_due_at"],
        postgresql_where=sa.text("assessment_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_referrals_assignee_id_received_at_id", "referrals", ["assignee_id", "received_at", "id"]
    )
    op.create_index(
        "ix_referrals_branch_id_received_at_id", "referrals", ["branch_id", "received_at", "id"]
    )
    op.create_index(
        "ix_referrals_agency_id_source_facility_received_at_id",
        "referrals",
        ["agency_id", "source_facility", "received_at", "id"],
    )
    # A branch implies its agency. Unaware of that, the planner expects too few visible referrals
    # and sorts all of them instead of reading one page from an index.
    op.execute(
        "CREATE STATISTICS st_referrals_visibility (dependencies)"
        " ON agency_id, branch_id, assignee_id FROM referrals"
    )
    # A finer histogram tells a rare name, which the trigram index serves, from a common word.
    op.execute("ALTER TABLE referrals ALTER COLUMN search_text SET STATISTICS 1000")
    op.create_index(
        "ix_referrals_unassigned",
        "referrals",
        ["agency_id", "received_at", "id"],
        postgresql_where=sa.text("assignee_id IS NULL"),
    )
    op.create_index(
        "ix_referrals_flagged",
        "referrals",
        ["agency_id", "received_at", "id"],
        postgresql_where=sa.text("open_flag_count > 0"),
    )
    op.create_index(
        "ix_referrals_search",
        "referrals",
        ["agency_id", "search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )

    op.create_table(
        "status_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("referral_id", sa.Uuid(), nullable=False),
        sa.Column("from_status", sa.String(40), nullable=False),
        sa.Column("to_status", sa.String(40), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("reason_code", sa.String(40), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["by_user_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["referral_id"], ["referrals.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_status_changes_referral_id", "status_changes", ["referral_id"])

    op.create_table(
        "assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("referral_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("by_user_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["assignee_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["by_user_id"], ["users.id"]),
        sa.ForeignKeyConstraint(["referral_id"], ["referrals.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_assignments_referral_id", "assignments", ["referral_id"])

    op.create_table(
        "eligibilities",
        sa.Column("referral_id", sa.Uuid(), nullable=False),
        sa.Column("payer", sa.Text(), nullable=False),
        sa.Column("payer_type", sa.String(40), nullable=True),
        sa.Column("member_id", sa.Text(), nullable=False),
        sa.Column("result", sa.String(40), nullable=False),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_match_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["referral_id"], ["referrals.id"]),
        sa.PrimaryKeyConstraint("referral_id"),
    )
    op.create_index("ix_eligibilities_member_match_key", "eligibilities", ["member_match_key"])

    op.create_table(
        "flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("referral_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("open", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_by", sa.Uuid(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"]),
        sa.ForeignKeyConstraint(["referral_id"], ["referrals.id"]),
        sa.ForeignKeyConstraint(["resolved_by"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_flags_referral_id", "flags", ["referral_id"])

    op.create_table(
        "checklist_overrides",
        sa.Column("referral_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(40), nullable=False),
        sa.Column("state", sa.String(40), nullable=False),
        sa.ForeignKeyConstraint(["referral_id"], ["referrals.id"]),
        sa.PrimaryKeyConstraint("referral_id", "key"),
    )

    op.create_table(
        "saved_views",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("query", sa.Text(), nullable=False),
        sa.Column("filters", postgresql.JSONB(), nullable=False),
        sa.Column("sort", sa.Text(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("ix_saved_views_user_id", "saved_views", ["user_id"])


def downgrade() -> None:
    op.drop_table("saved_views")
    op.drop_table("checklist_overrides")
    op.drop_table("flags")
    op.drop_table("eligibilities")
    op.drop_table("assignments")
    op.drop_table("status_changes")
    op.drop_table("referrals")
