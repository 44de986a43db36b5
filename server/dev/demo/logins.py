from wabi.core.schemas import Schema
from wabi.users.models import Role


class DemoLogin(Schema):
    label: str
    phone: str
    role: Role


def build_demo_phone(role: Role, index: int) -> str:
    """Return the number of the demo family or helper at `index` in `people.py`."""
    prefix = "+251911000" if role == Role.FAMILY else "+251922000"
    return f"{prefix}{index + 1:03d}"


DEMO_LOGINS = [
    DemoLogin(label=label, phone=build_demo_phone(role, index), role=role)
    for label, role, index in [
        ("Hanna T. (English)", Role.FAMILY, 0),
        ("Dawit B. (Amharic)", Role.FAMILY, 1),
        ("Almaz K. (English)", Role.HELPER, 0),
        ("Chaltu D. (Afaan Oromoo)", Role.HELPER, 1),
        ("Letay G. (Tigrinya)", Role.HELPER, 2),
    ]
]
