"""Random column values for profiles and posts. The distributions are assumed, not measured."""

from datetime import UTC, datetime, timedelta
from random import Random
from typing import Any, TypeVar

from wabi.profiles.fields import snap_to_grid
from wabi.profiles.models import Service

Columns = dict[str, Any]
ValueT = TypeVar("ValueT")

# (name, latitude, longitude, standard deviation in degrees): weight
CITY_WEIGHTS = {
    ("Addis Ababa", 9.01, 38.77, 0.055): 62,
    ("Adama", 8.55, 39.267, 0.025): 7,
    ("Mekelle", 13.497, 39.475, 0.025): 6,
    ("Bahir Dar", 11.594, 37.391, 0.025): 6,
    ("Hawassa", 7.062, 38.476, 0.025): 6,
    ("Dire Dawa", 9.593, 41.866, 0.02): 5,
    ("Gondar", 12.6, 37.467, 0.02): 4,
    ("Jimma", 7.673, 36.834, 0.02): 3,
    ("Gambela", 8.25, 34.583, 0.015): 1,
}
SERVICE_PROBABILITIES = {
    Service.COOKING: 0.55,
    Service.CHILDCARE: 0.4,
    Service.ELDERCARE: 0.15,
    Service.CLEANING: 0.6,
    Service.LAUNDRY: 0.4,
    Service.OTHER: 0.05,
}
START_HOUR_WEIGHTS = {6: 15, 7: 25, 8: 35, 9: 10, 12: 5, 14: 5, 18: 3, 21: 2}
DURATION_HOUR_WEIGHTS = {4: 12, 6: 13, 8: 25, 9: 25, 10: 13, 12: 12}
MINUTE_WEIGHTS = {0: 70, 30: 20, 15: 4, 45: 4, 10: 2}
FIRST_CREATION_TIME = datetime(2026, 1, 1, tzinfo=UTC)


def choose_weighted(random: Random, weights: dict[ValueT, int]) -> ValueT:
    return random.choices(list(weights), list(weights.values()))[0]


def generate_helper_profile(random: Random) -> Columns:
    wage_min, wage_max = _generate_amount_range(random)
    return {
        **_generate_profile(random),
        "services": _generate_services(random),
        "availability": _generate_schedule(random),
        "live_in": random.random() < 0.35,
        "wage_min": wage_min,
        "wage_max": wage_max,
        "experience_years": random.randint(0, 15),
        "bio": "I have worked for several families. " * random.randint(0, 4),
        "is_available": random.random() < 0.97,
    }


def generate_family_profile(random: Random) -> Columns:
    return {**_generate_profile(random), "household_size": random.randint(1, 9)}


def generate_post(random: Random) -> Columns:
    budget_min, budget_max = _generate_amount_range(random)
    created_at = _generate_creation_time(random)
    return {
        **_generate_area(random),
        "services": _generate_services(random),
        "schedule": _generate_schedule(random),
        "live_in": random.random() < 0.35,
        "budget_min": budget_min,
        "budget_max": budget_max,
        "start_date": created_at.date() + timedelta(days=random.randint(0, 30)),
        "notes": "We are a quiet household. " * random.randint(0, 4),
        "state": choose_weighted(random, {"open": 97, "paused": 2, "closed": 1}),
        "created_at": created_at,
    }


def _generate_profile(random: Random) -> Columns:
    stars = random.choices(range(1, 6), [3, 4, 12, 33, 48], k=max(0, random.randint(-5, 6)))
    photo_path = f"photos/missing/{random.randbytes(4).hex()}"
    return {
        **_generate_area(random),
        "display_name": "".join(random.choices("abdeghiklmnorstuwyz", k=9)).title(),
        "photo_path": photo_path if random.random() < 0.8 else None,
        "rating_avg": round(sum(stars) / len(stars), 2) if stars else 0,
        "rating_count": len(stars),
        "created_at": _generate_creation_time(random),
    }


def _generate_area(random: Random) -> Columns:
    name, lat, lng, deviation = choose_weighted(random, CITY_WEIGHTS)
    return {
        "area_name": name,
        "lat": snap_to_grid(random.gauss(lat, deviation)),
        "lng": snap_to_grid(random.gauss(lng, deviation)),
    }


def _generate_services(random: Random) -> list[str]:
    services = [
        service.value
        for service, probability in SERVICE_PROBABILITIES.items()
        if random.random() < probability
    ]
    return services or _generate_services(random)


def _generate_schedule(random: Random) -> list[Columns]:
    some_days = sorted(random.sample(range(7), random.randint(1, 4)))
    days = random.choice([range(1, 6), range(1, 7), range(7), some_days])
    start_hour = choose_weighted(random, START_HOUR_WEIGHTS)
    end_hour = (start_hour + choose_weighted(random, DURATION_HOUR_WEIGHTS)) % 24
    start, end = (
        f"{hour:02}:{choose_weighted(random, MINUTE_WEIGHTS):02}" for hour in (start_hour, end_hour)
    )
    return [{"day": day, "start": start, "end": end} for day in days]


def _generate_amount_range(random: Random) -> tuple[int, int]:
    minimum = 4000 * random.lognormvariate(0, 0.4)
    return int(round(minimum, -2)), int(round(minimum * random.uniform(1, 1.6), -2))


def _generate_creation_time(random: Random) -> datetime:
    return FIRST_CREATION_TIME + timedelta(days=random.uniform(0, 365))
