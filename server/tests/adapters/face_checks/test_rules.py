import pytest
from hypothesis import given
from hypothesis import strategies as st

from wabi.adapters.face_checks.geometry import compute_blink_ratio, compute_head_turn
from wabi.adapters.face_checks.measurements import (
    Eye,
    Face,
    Frame,
    Landmarks,
    SubmissionMeasurements,
)
from wabi.adapters.face_checks.rules import MAX_BLINK_RATIO, decide_submission
from wabi.verification.id_checker import NEEDS_REVIEW, PASSED, build_rejection

# With eyes 100 pixels apart and an open eyelid gap of 10, each value reads as a ratio.
GENUINE_FRAMES = {
    "selfie": {},
    "closed": {"eyelid_gap": 2},
    "reopened": {},
    "turned": {"nose_offset": 30},
}


def build_landmarks(eyelid_gap=10, nose_offset=0, project_point=lambda x, y: (x, y)):
    def build_eye(side):
        points = [(side * 70, 0), (side * 30, 0), (side * 50, -eyelid_gap), (side * 50, 0)]
        return Eye(*(project_point(*point) for point in points))

    return Landmarks(
        left_eye=build_eye(1),
        right_eye=build_eye(-1),
        nose_tip=project_point(nose_offset, 60),
        mouth_center=project_point(0, 100),
    )


def build_frame(luminance=150, size=200, second_face_size=0, sharpness=0.25, distance=0, **pose):
    face = Face(size, second_face_size, sharpness, build_landmarks(**pose), embedding=(distance,))
    return Frame(luminance, face if size else None)


def build_measurements(card_distance=0.3, registry_distance=0.3, **changes_by_frame):
    return SubmissionMeasurements(
        frames=tuple(
            build_frame(**values | changes_by_frame.get(name, {}))
            for name, values in GENUINE_FRAMES.items()
        ),
        card_embedding=None if card_distance is None else (card_distance,),
        registry_embedding=None if registry_distance is None else (registry_distance,),
    )


@pytest.mark.parametrize(
    ("frame_name", "quantity", "accepted_value", "rejected_value", "expected_reason"),
    [
        ("selfie", "luminance", 35, 34, "selfie_too_dark"),
        ("closed", "luminance", 35, 34, "selfie_too_dark"),
        ("selfie", "size", 110, 109, "face_not_found"),
        ("turned", "size", 110, None, "face_not_found"),
        ("reopened", "second_face_size", 99, 100, "multiple_faces"),
        ("selfie", "sharpness", 0.15, 0.14, "selfie_blurry"),
        ("closed", "eyelid_gap", 6.9, 7.1, "blink_not_detected"),
        ("reopened", "eyelid_gap", 3, 2, "blink_not_detected"),
        ("selfie", "eyelid_gap", 3, 0, "blink_not_detected"),
        ("turned", "nose_offset", 19, 17, "head_turn_not_detected"),
        ("turned", "nose_offset", -19, -17, "head_turn_not_detected"),
        ("closed", "distance", 0.50, 0.51, "face_mismatch"),
        ("reopened", "distance", 0.50, 0.51, "face_mismatch"),
        ("turned", "distance", 0.65, 0.66, "face_mismatch"),
    ],
)
def test_frame_threshold(frame_name, quantity, accepted_value, rejected_value, expected_reason):
    decisions = [
        decide_submission(build_measurements(**{frame_name: {quantity: value}}))
        for value in (accepted_value, rejected_value)
    ]

    assert decisions == [PASSED, build_rejection(expected_reason)]


@pytest.mark.parametrize(
    ("registry_distance", "card_distance", "expected_decision"),
    [
        (0.50, 0.60, PASSED),
        (0.51, 0.30, NEEDS_REVIEW),
        (0.60, 0.30, NEEDS_REVIEW),
        (0.30, 0.61, NEEDS_REVIEW),
        (None, 0.10, NEEDS_REVIEW),
        (0.61, 0.10, build_rejection("face_mismatch")),
        (0.30, None, build_rejection("id_photo_unreadable")),
    ],
)
def test_match_thresholds(registry_distance, card_distance, expected_decision):
    measurements = build_measurements(card_distance, registry_distance)

    assert decide_submission(measurements) == expected_decision


def test_darkness_is_the_reason_when_it_hides_the_face():
    measurements = build_measurements(selfie={"luminance": 5, "size": None})

    assert decide_submission(measurements).reason == "selfie_too_dark"


def test_motion_blur_in_the_turned_frame_is_accepted():
    assert decide_submission(build_measurements(turned={"sharpness": 0.1})) == PASSED


@pytest.mark.parametrize("frame_count", [1, 2, 3])
def test_missing_liveness_frames_are_no_blink(frame_count):
    measurements = SubmissionMeasurements(build_measurements().frames[:frame_count], (0,), (0,))

    assert decide_submission(measurements).reason == "blink_not_detected"


@given(x_scale=st.floats(0.3, 3), y_scale=st.floats(0.3, 3), shear=st.floats(-1, 1))
def test_no_view_of_a_flat_photo_blinks_or_turns(x_scale, y_scale, shear):
    photo = build_landmarks(nose_offset=5)
    moved_photo = build_landmarks(
        nose_offset=5, project_point=lambda x, y: (x * x_scale + y * shear + 40, y * y_scale - 25)
    )

    assert compute_blink_ratio(photo, moved_photo) > MAX_BLINK_RATIO
    assert compute_head_turn(photo, moved_photo) == pytest.approx(0, abs=1e-9)
