from wabi.core.schemas import Schema
from wabi.users.models import Role


class DemoLogin(Schema):
    label: str
    phone: str
    role: Role


DEMO_LOGINS: list[DemoLogin] = []
