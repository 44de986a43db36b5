"""Create the moderation queue."""

from alembic import op

revision = "0007"
down_revision = "0006"

MODERATION_QUEUE = """
CREATE VIEW moderation_queue AS
SELECT
    'report' AS kind, id, created_at AS queued_at, subject_id AS user_id,
    count(*) OVER (PARTITION BY subject_id) AS open_report_count,
    reporter_id, connection_id, reason, details
FROM reports
WHERE state = 'open'
UNION ALL
SELECT 'verification', id, review_requested_at, user_id, NULL, NULL, NULL, NULL, NULL
FROM verifications
WHERE result = 'pending' AND review_requested_at IS NOT NULL
"""


def upgrade() -> None:
    op.execute(MODERATION_QUEUE)
