"""Creates the demo users with their profiles and posts."""

from datetime import timedelta
from random import Random
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.logins import build_demo_phone
from dev.demo.people import AREA_CENTRES, BIOS, FAMILIES, HELPERS, POST_NOTES, Person
from dev.demo.portraits import draw_portrait
from wabi.core.clock import get_current_time
from wabi.posts.models import JobPost
from wabi.profiles.fields import snap_to_grid
from wabi.profiles.models import FamilyProfile, HelperProfile, Profile, Service
from wabi.profiles.photos import encode_photo_files, save_photo
from wabi.resources import Resources
from wabi.users.models import Role, User
from wabi.verification.id_numbers import compute_id_number_hash
from wabi.verification.models import Verification, VerificationResult

POST_COUNT = 25
SERVICE_SETS = [
    [Service.COOKING, Service.CHILDCARE],
    [Service.CHILDCARE],
    [Service.COOKING, Service.ELDERCARE],
    [Service.COOKING, Service.CHILDCARE, Service.CLEANING],
    [Service.COOKING],
    [Service.ELDERCARE],
    [Service.CLEANING, Service.LAUNDRY],
]
# Days, start and end.
WORKING_HOURS = [
    ([1, 2, 3, 4, 5], "08:00", "17:00"),
    ([1, 2, 3, 4, 5, 6], "06:00", "18:00"),
    ([1, 2, 3, 4, 5, 6], "07:00", "16:00"),
    ([0, 1, 2, 3, 4, 5], "06:00", "18:00"),
    ([1, 3, 5], "06:00", "12:00"),
    ([1, 2, 3, 4, 5], "12:00", "18:00"),
]


async def create_helpers(session: AsyncSession, resources: Resources, random: Random) -> list[User]:
    helpers = []
    for index, person in enumerate(HELPERS):
        wage_min = random.randrange(3500, 7500, 500)
        services = {*SERVICE_SETS[index % len(SERVICE_SETS)], *random.choice(SERVICE_SETS)}
        profile = HelperProfile(
            services=[service for service in Service if service in services],
            availability=_build_schedule(index),
            live_in=_is_live_in(index),
            wage_min=wage_min,
            wage_max=wage_min + 1000,
            experience_years=random.randint(1, 12),
            bio=random.choice(BIOS[person.language]),
            **_build_area(person, random),
        )
        user = User(role=Role.HELPER, phone=build_demo_phone(Role.HELPER, index))
        await _save_account(session, resources, random, person=person, user=user, profile=profile)
        helpers.append(user)
    return helpers


async def create_families(
    session: AsyncSession, resources: Resources, random: Random
) -> list[User]:
    families = []
    for index, person in enumerate(FAMILIES):
        profile = FamilyProfile(household_size=random.randint(3, 6), **_build_area(person, random))
        user = User(role=Role.FAMILY, phone=build_demo_phone(Role.FAMILY, index))
        await _save_account(session, resources, random, person=person, user=user, profile=profile)
        families.append(user)
    return families


async def create_posts(
    session: AsyncSession, random: Random, *, families: list[User]
) -> list[JobPost]:
    """Give the family at each index the post at that index, and the first families a second."""
    posts = []
    for index in range(POST_COUNT):
        family_index = index % len(families)
        budget_min = random.randrange(3000, 7000, 1000)
        posts.append(
            JobPost(
                family_id=families[family_index].id,
                services=SERVICE_SETS[index % len(SERVICE_SETS)],
                schedule=_build_schedule(index),
                live_in=_is_live_in(index),
                budget_min=budget_min,
                budget_max=budget_min + 2000,
                start_date=get_current_time().date() + timedelta(days=random.randint(3, 30)),
                notes=POST_NOTES[FAMILIES[family_index].language],
                created_at=get_current_time() - timedelta(days=random.randint(11, 20)),
                **_build_area(FAMILIES[family_index], random),
            )
        )
    session.add_all(posts)
    await session.flush()
    return posts


async def _save_account(
    session: AsyncSession,
    resources: Resources,
    random: Random,
    *,
    person: Person,
    user: User,
    profile: Profile,
) -> None:
    user.language = person.language
    user.created_at = get_current_time() - timedelta(days=random.randint(200, 400))
    session.add(user)
    await session.flush()

    profile.user_id = user.id
    profile.display_name = person.name
    # The demo ID number is the phone number's 12 digits.
    id_number = str(user.phone).removeprefix("+")
    verification = Verification(
        user_id=user.id,
        id_number_hash=compute_id_number_hash(resources.settings, id_number),
        provider_ref="demo",
        result=VerificationResult.PASS,
        submitted_at=user.created_at,
        decided_at=user.created_at,
    )
    session.add_all([profile, verification])
    photo_files = encode_photo_files(draw_portrait(random, is_woman=person.is_woman))
    await save_photo(session, storage=resources.storage, user=user, files=photo_files)


def _build_area(person: Person, random: Random) -> dict[str, Any]:
    lat, lng = AREA_CENTRES[person.area_name]
    return {
        "area_name": person.area_name,
        "lat": snap_to_grid(lat + random.uniform(-0.015, 0.015)),
        "lng": snap_to_grid(lng + random.uniform(-0.015, 0.015)),
    }


def _build_schedule(index: int) -> list[dict[str, Any]]:
    days, start, end = WORKING_HOURS[index % len(WORKING_HOURS)]
    return [{"day": day, "start": start, "end": end} for day in days]


def _is_live_in(index: int) -> bool:
    return index % 8 == 7
