"""A seeded set of users, posts, blocks and reports, with the rankings that the rules give it."""

from datetime import UTC, datetime
from itertools import permutations
from random import Random
from uuid import UUID

from dev.reference_score import compute_distance_km, compute_score
from tests.support.factory import FAMILY_PROFILE, HELPER_PROFILE, JOB_POST, phone_numbers
from wabi.posts.models import JobPost
from wabi.profiles.models import FamilyProfile, HelperProfile, Service
from wabi.safety.models import Block, Report
from wabi.users.models import User

USERS_PER_ROLE = 70
CENTRES = [(9.0, 38.8), (14.6, 39.5), (3.4, 39.0)]
CLOCK_TIMES = ["00:00", "06:00", "08:00", "08:07", "12:30", "17:00", "22:00", "23:59"]


class RandomMarket:
    def __init__(self, seed):
        self.random = Random(seed)
        self.centre = CENTRES[seed % len(CENTRES)]
        # Most records share most of these terms, which gives ties and fills the high thresholds.
        self.common_terms = self.generate_terms()
        self.users = {}
        self.helpers = [self.generate_helper() for _ in range(USERS_PER_ROLE)]
        self.families = [self.generate_family() for _ in range(USERS_PER_ROLE)]
        self.posts = [self.generate_post() for _ in range(USERS_PER_ROLE)]
        self.blocks = [
            Block(blocker_id=blocker_id, blocked_id=blocked_id)
            for blocker_id, blocked_id in self.sample_user_pairs(0.03)
        ]
        self.reports = [
            Report(reporter_id=reporter_id, subject_id=subject_id, reason="fraud", state=state)
            for reporter_id, subject_id in self.sample_user_pairs(0.012)
            for state in self.random.choices(["open", "actioned", "dismissed"], [2, 1, 1], k=2)
        ]

    def rank_helpers(self, post):
        return sort_candidates(
            (compute_score(post, helper), helper.rating_avg, helper.created_at, helper.user_id)
            for helper in self.helpers
            if helper.is_available and self.is_listed(helper.user_id, viewer_id=post.family_id)
        )

    def rank_posts(self, helper, service=None, max_km=None):
        ratings = {family.user_id: family.rating_avg for family in self.families}
        return sort_candidates(
            (compute_score(post, helper), ratings[post.family_id], post.created_at, post.id)
            for post in self.posts
            if post.state == "open"
            and self.is_listed(post.family_id, viewer_id=helper.user_id)
            and (service is None or service in post.services)
            and (max_km is None or compute_distance_km(post, helper) <= max_km)
        )

    def is_listed(self, user_id, viewer_id):
        user = self.users[user_id]
        is_blocked = any(
            {block.blocker_id, block.blocked_id} == {user_id, viewer_id} for block in self.blocks
        )
        reporter_ids = {
            report.reporter_id
            for report in self.reports
            if report.subject_id == user_id
            and report.state == "open"
            and self.users[report.reporter_id].verification == "verified"
        }
        is_eligible = user.status == "active" and user.verification == "verified" and user.phone
        return is_eligible and not is_blocked and len(reporter_ids) < 3

    def generate_helper(self):
        services, schedule, (wage_min, wage_max), live_in, area = self.vary_common_terms()
        columns = {
            **self.generate_profile("helper"),
            **area,
            "services": services,
            "availability": schedule,
            "wage_min": wage_min,
            "wage_max": wage_max,
            "live_in": live_in,
            "is_available": self.choose_mostly(True, False),
        }
        return HelperProfile(**HELPER_PROFILE | columns)

    def generate_family(self):
        return FamilyProfile(**FAMILY_PROFILE | self.generate_profile("family"))

    def generate_post(self):
        services, schedule, (budget_min, budget_max), live_in, area = self.vary_common_terms()
        columns = {
            **area,
            "id": self.generate_id(),
            "family_id": self.random.choice(self.families).user_id,
            "services": services,
            "schedule": schedule,
            "budget_min": budget_min,
            "budget_max": budget_max,
            "live_in": live_in,
            "state": self.choose_mostly("open", "paused", "closed"),
            "created_at": self.generate_time(),
        }
        return JobPost(**JOB_POST | columns)

    def generate_profile(self, role):
        user = User(
            id=self.generate_id(),
            role=role,
            language="en",
            phone=self.choose_mostly(next(phone_numbers), None),
            status=self.choose_mostly("active", "suspended"),
            verification=self.choose_mostly("verified", "none", "pending", "rejected"),
        )
        self.users[user.id] = user
        rating_avg = self.random.choice([0, 4.33, 5])
        return {"user_id": user.id, "rating_avg": rating_avg, "created_at": self.generate_time()}

    def vary_common_terms(self):
        return [
            common if self.random.random() < 0.55 else other
            for common, other in zip(self.common_terms, self.generate_terms(), strict=True)
        ]

    def generate_terms(self):
        services = self.random.sample(list(Service), self.random.randint(1, len(Service)))
        schedule = [self.generate_interval() for _ in range(self.random.choice([1, 3, 8, 42]))]
        amounts = sorted(self.random.choices([1, *range(3000, 7001, 250), 1_000_000], k=2))
        spread = self.random.choice([0.02, 0.05, 0.15, 0.4])
        lat, lng = (degrees + self.random.uniform(-spread, spread) for degrees in self.centre)
        return services, schedule, amounts, self.random.random() < 0.5, {"lat": lat, "lng": lng}

    def generate_interval(self):
        start, end = self.random.sample(CLOCK_TIMES, 2)
        return {
            "day": self.random.randrange(7),
            "start": start,
            "end": self.choose_mostly(end, "24:00"),
        }

    def generate_id(self):
        return UUID(int=self.random.getrandbits(128))

    def generate_time(self):
        return datetime(2027, 1, 1, microsecond=self.random.randrange(3), tzinfo=UTC)

    def choose_mostly(self, usual_value, *rare_values):
        return usual_value if self.random.random() < 0.92 else self.random.choice(rare_values)

    def sample_user_pairs(self, probability):
        return [pair for pair in permutations(self.users, 2) if self.random.random() < probability]


def sort_candidates(keys):
    """Return the `(score, id)` of each listed `(score, rating, created_at, id)`, best first."""
    return [(key[0], str(key[-1])) for key in sorted(keys, reverse=True) if key[0] >= 20]
