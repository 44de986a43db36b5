"""The one definition of who may see whom. Each condition applies to a query that selects `User`."""

from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    SQLColumnExpression,
    exists,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from wabi.profiles.models import HelperProfile
from wabi.safety.models import Block, Report
from wabi.users.models import User, VerificationState

AUTO_PAUSE_REPORTER_COUNT = 3


def build_visibility_filters(
    viewer_id: UUID | BindParameter[UUID],
) -> list[SQLColumnExpression[bool]]:
    """Return the conditions under which a user, or a user's posts, are listed for the viewer."""
    profile = aliased(HelperProfile)
    return [
        User.is_reachable,
        User.verification == VerificationState.VERIFIED,
        ~exists().where(profile.user_id == User.id, ~profile.is_available),
        ~build_block_condition(viewer_id),
        ~build_auto_pause_condition(),
    ]


def build_block_condition(viewer_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    """True when either of the user and the viewer has blocked the other."""
    return User.id.in_(
        union_all(
            select(Block.blocked_id).where(Block.blocker_id == viewer_id),
            select(Block.blocker_id).where(Block.blocked_id == viewer_id),
        )
    )


def build_auto_pause_condition() -> ColumnElement[bool]:
    """True while enough distinct verified users have open reports about the user."""
    reporter = aliased(User)
    reporter_count = (
        select(func.count(Report.reporter_id.distinct()))
        .join(reporter, reporter.id == Report.reporter_id)
        .where(
            Report.subject_id == User.id,
            # A prepared statement can use the partial index only if the state is a literal.
            Report.state == literal_column("'open'"),
            reporter.verification == VerificationState.VERIFIED,
        )
        .correlate(User)
        .scalar_subquery()
    )
    return reporter_count >= AUTO_PAUSE_REPORTER_COUNT


async def is_under_review(session: AsyncSession, *, user_id: UUID) -> bool:
    query = select(User.id).where(User.id == user_id, build_auto_pause_condition())
    return await session.scalar(query) is not None
