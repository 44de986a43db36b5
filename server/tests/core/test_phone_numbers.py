import pytest

from wabi.core.errors import FieldError
from wabi.core.phone_numbers import contains_phone_number, normalize_phone_number


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0911 23 45 67", "+251911234567"),
        ("911234567", "+251911234567"),
        ("251911234567", "+251911234567"),
        ("00251 911-234-567", "+251911234567"),
        ("+251 (0) 91 123 4567", "+251911234567"),
        ("\u202a+251 91 123 4567\u202c", "+251911234567"),
        ("0911\u200e234\u202f567", "+251911234567"),
        ("0712345678", "+251712345678"),
    ],
)
def test_normalises_a_mobile_number(text, expected):
    assert normalize_phone_number(text) == expected


@pytest.mark.parametrize("text", ["", "Almaz", "091123456", "0111234567", "+254712345678"])
def test_refuses_anything_but_an_ethiopian_mobile_number(text):
    with pytest.raises(FieldError, match="Ethiopian mobile number"):
        normalize_phone_number(text)


@pytest.mark.parametrize(
    "text",
    [
        "Call 0911234567",
        "911234567",
        "ስልኬ0911 23 45 67ነው",
        "09-11-23-45-67",
        "9112-34567",
        "0 9 1 1 2 3 4 5 6 7",
        "0911 230 450",
        "091120-3450",
        "+251 91 123 4567",
        "011 551 7700",
        "WhatsApp +971 50 123 4567",
        "4000-6000 0911234567",
        "0911 23 45 67 0922 34 56 78",
        "Bole 03 0911 234 567",
        "0911 23 45 67 24 hours",
        "251 911 234 567 8am",
        "0911\n234567",
        "0911፡23፡45፡67",
        "0911_23_45_67",
        "0911,23,45,67",
        "09/11/23/45/67",
    ],
)
def test_finds_a_phone_number(text):
    assert contains_phone_number(text)


@pytest.mark.parametrize(
    "text",
    [
        "9000-10000",
        "9,000 - 10,000 birr",
        "9 500\u201312 000",
        "08:00-17:00",
        "2027-01-08",
        "12/05/2019",
        "07/05/2019 - 09/05/2021",
        "07/05/2019 10 months",
        "07.00-11.30",
        "7000--10000",
        "I worked there 2015-2019",
    ],
)
def test_ignores_wages_times_and_dates(text):
    assert not contains_phone_number(text)
