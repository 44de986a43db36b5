from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from wabi.connections.queries import get_own_connection
from wabi.core.error_codes import ErrorCode
from wabi.core.errors import NotFoundError
from wabi.core.pagination import Page, fetch_newest_first
from wabi.core.rate_limits import RateLimit, enforce_rate_limit
from wabi.profiles.display_names import load_display_names
from wabi.safety.models import Report
from wabi.safety.schemas import ReportInput, ReportResponse
from wabi.safety.subjects import get_subject_name
from wabi.users.guards import lock_users
from wabi.users.models import User

VERIFIED_REPORT_LIMIT = RateLimit(ErrorCode.REPORT_LIMIT, 10, timedelta(days=1))
UNVERIFIED_REPORT_LIMIT = RateLimit(ErrorCode.REPORT_LIMIT, 3, timedelta(days=1))


async def create_report(
    session: AsyncSession, *, reporter: User, request: ReportInput
) -> ReportResponse:
    subject_name = await get_subject_name(
        session, caller=reporter, subject_id=request.subject_id, field_name="subjectId"
    )
    if request.connection_id:
        connection = await get_own_connection(
            session, user=reporter, connection_id=request.connection_id
        )
        if connection.get_other_user_id(reporter.id) != request.subject_id:
            raise NotFoundError("Connection")

    await lock_users(session, caller=reporter)
    await enforce_rate_limit(
        session,
        limit=VERIFIED_REPORT_LIMIT if reporter.is_verified else UNVERIFIED_REPORT_LIMIT,
        event_times=select(Report.created_at).where(Report.reporter_id == reporter.id),
    )
    report = Report(
        reporter_id=reporter.id,
        subject_id=request.subject_id,
        connection_id=request.connection_id,
        reason=request.reason,
        details=request.details,
    )
    session.add(report)
    await session.flush()
    return _build_report_response(report, subject_name)


async def list_reports(
    session: AsyncSession, *, reporter: User, cursor: str | None
) -> Page[ReportResponse]:
    reports, next_cursor = await fetch_newest_first(
        session,
        select(Report).where(Report.reporter_id == reporter.id),
        time_column=Report.created_at,
        id_column=Report.id,
        cursor=cursor,
    )
    names = await load_display_names(session, user_ids=[report.subject_id for report in reports])
    items = [_build_report_response(report, names[report.subject_id]) for report in reports]
    return Page(items=items, next_cursor=next_cursor)


def _build_report_response(report: Report, subject_name: str | None) -> ReportResponse:
    return ReportResponse(
        id=report.id,
        subject_id=report.subject_id,
        subject_name=subject_name,
        reason=report.reason,
        details=report.details,
        state=report.state,
        created_at=report.created_at,
    )
