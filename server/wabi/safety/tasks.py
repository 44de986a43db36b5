import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from wabi.core.clock import get_current_time
from wabi.core.jobs import Job
from wabi.resources import Resources
from wabi.safety.models import Report, ReportState
from wabi.safety.moderator_mailer import MailDeliveryError
from wabi.verification.models import IS_PENDING, Verification

logger = logging.getLogger(__name__)

MAX_IDS_PER_MAIL = 500


async def notify_moderators(resources: Resources) -> None:
    """Mail the ids of the new rows of `moderation_queue`. The next run retries a failed mail."""
    needs_review = IS_PENDING & Verification.review_requested_at.is_not(None)
    try:
        await _mail_new_ids(resources, Report, Report.state == ReportState.OPEN)
        await _mail_new_ids(resources, Verification, needs_review)
    except MailDeliveryError as error:
        logger.error("Mailing the moderators failed: %s", error)


async def _mail_new_ids(
    resources: Resources, model: type[Report | Verification], condition: ColumnElement[bool]
) -> None:
    query = select(model.id).where(condition, model.moderators_notified_at.is_(None))
    # Two transactions, so that a slow mail server holds no lock and no connection.
    async with resources.database.open_transaction() as session:
        record_ids = (await session.scalars(query.limit(MAX_IDS_PER_MAIL))).all()
    if not record_ids:
        return
    await resources.adapters.moderator_mailer.send_mail(
        subject=f"Wabi: new {model.__tablename__} to review ({len(record_ids)})",
        body=_build_mail_body(record_ids),
    )
    async with resources.database.open_transaction() as session:
        await session.execute(
            update(model)
            .where(model.id.in_(record_ids))
            .values(moderators_notified_at=get_current_time())
        )


def _build_mail_body(record_ids: Sequence[UUID]) -> str:
    return "\n".join(["These ids are new in the moderation_queue view:", "", *map(str, record_ids)])


JOBS = [Job(notify_moderators, interval=timedelta(minutes=1))]
