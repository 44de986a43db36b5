from random import Random

from sqlalchemy import select

from dev.demo.accounts import create_families, create_helpers, create_posts
from dev.demo.connections import create_recent_connections, create_reviewed_connections
from wabi.resources import Resources
from wabi.users.models import User

RANDOM_SEED = 3


async def load_demo_data(resources: Resources) -> None:
    """Fill a database that has no users yet."""
    async with resources.database.open_transaction() as session:
        if await session.scalar(select(User.id).limit(1)):
            return
        random = Random(RANDOM_SEED)
        families = await create_families(session, resources, random)
        helpers = await create_helpers(session, resources, random)
        posts = await create_posts(session, random, families=families)
        await create_reviewed_connections(session, random, families=families, helpers=helpers)
        await create_recent_connections(session, families=families, helpers=helpers, posts=posts)
