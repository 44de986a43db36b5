from dataclasses import replace

import pytest
from PIL import Image, ImageEnhance, ImageFilter

from tests.support.faces import (
    load_sample_image,
    read_face_fixture,
    read_genuine_submission,
    transform_jpeg,
)
from wabi.adapters.face_checks.geometry import compute_head_turn
from wabi.adapters.face_checks.rules import MIN_HEAD_TURN, decide_submission, find_frame_defect
from wabi.adapters.fayda_id_checker import load_face_analyzer
from wabi.core.images import encode_jpeg
from wabi.verification.id_checker import NEEDS_REVIEW, PASSED, SubmissionImages

STILL_PHOTO_MOVEMENTS = {
    "unmoved": lambda image: image,
    "rotated": lambda image: image.rotate(20),
    "tilted backwards": lambda image: image.resize((image.width, image.height * 2 // 3)),
    "turned sideways": lambda image: image.resize((image.width * 2 // 3, image.height)),
}


def decide_images(images):
    return decide_submission(load_face_analyzer().measure_submission(images))


def measure_frame(jpeg):
    return load_face_analyzer().measure_frame(jpeg)


def scale_brightness(jpeg, factor):
    return transform_jpeg(jpeg, lambda image: ImageEnhance.Brightness(image).enhance(factor))


def duplicate_face(image):
    pair = Image.new("RGB", (image.width * 2, image.height))
    pair.paste(image, (0, 0))
    pair.paste(image, (image.width, 0))
    return pair


@pytest.fixture
def portrait():
    return encode_jpeg(load_sample_image("astronaut").crop((110, 0, 350, 320)), quality=90)


@pytest.fixture
def faceless_photo():
    return encode_jpeg(load_sample_image("coffee"), quality=90)


def test_portrait_is_an_acceptable_frame(portrait):
    assert find_frame_defect(measure_frame(portrait)) is None


def test_photo_of_an_object_has_no_face(faceless_photo):
    assert find_frame_defect(measure_frame(faceless_photo)) == "face_not_found"


def test_frame_with_two_faces_is_rejected(portrait):
    frame = measure_frame(transform_jpeg(portrait, duplicate_face))

    assert find_frame_defect(frame) == "multiple_faces"


def test_sharpness_does_not_depend_on_brightness(portrait):
    dim_face = measure_frame(scale_brightness(portrait, 0.3)).face

    assert dim_face.sharpness == pytest.approx(measure_frame(portrait).face.sharpness, rel=0.1)


@pytest.mark.parametrize("movement", STILL_PHOTO_MOVEMENTS)
def test_moving_a_still_photo_is_no_blink(portrait, movement):
    moved = transform_jpeg(portrait, STILL_PHOTO_MOVEMENTS[movement])
    images = SubmissionImages(portrait, portrait, (moved, portrait, moved), registry_photo=portrait)

    assert decide_images(images).reason == "blink_not_detected"


@pytest.mark.parametrize("movement", STILL_PHOTO_MOVEMENTS)
def test_moving_a_still_photo_is_no_head_turn(portrait, movement):
    moved = transform_jpeg(portrait, STILL_PHOTO_MOVEMENTS[movement])

    landmarks = [measure_frame(jpeg).face.landmarks for jpeg in (portrait, moved)]

    assert compute_head_turn(*landmarks) < MIN_HEAD_TURN


@pytest.mark.parametrize("person", ["female", "male"])
@pytest.mark.parametrize("turn_direction", ["left", "right"])
def test_genuine_sequence_passes(person, turn_direction):
    assert decide_images(read_genuine_submission(person, turn_direction)) == PASSED


@pytest.mark.parametrize("brightness", [0.6, 0.35])
@pytest.mark.parametrize(("holder", "expected_result"), [("male", "pass"), ("female", "fail")])
def test_dim_light_does_not_change_the_match(brightness, holder, expected_result):
    images = read_genuine_submission("male")
    dim_images = replace(
        read_genuine_submission(holder),
        selfie=scale_brightness(images.selfie, brightness),
        liveness_frames=[scale_brightness(frame, brightness) for frame in images.liveness_frames],
    )

    assert decide_images(dim_images).result == expected_result


@pytest.mark.parametrize("angle", [90, 180, 270])
def test_card_is_read_in_any_rotation(angle):
    images = read_genuine_submission("female")
    card = transform_jpeg(images.id_photo, lambda image: image.rotate(angle, expand=True))

    assert decide_images(replace(images, id_photo=card)) == PASSED


@pytest.mark.parametrize(
    ("frame_names", "expected_reason"),
    [
        (["male_eyes_open", "male_eyes_open", "male_eyes_open"], "blink_not_detected"),
        (["male_eyes_closed", "male_eyes_reopened", "male_eyes_open"], "head_turn_not_detected"),
        (["female_eyes_closed", "male_eyes_reopened", "male_head_turned_left"], "face_mismatch"),
        (["male_eyes_closed", "male_eyes_reopened", "female_head_turned_left"], "face_mismatch"),
    ],
)
def test_wrong_liveness_frames_are_rejected(frame_names, expected_reason):
    frames = tuple(map(read_face_fixture, frame_names))
    images = replace(read_genuine_submission("male"), liveness_frames=frames)

    assert decide_images(images).reason == expected_reason


@pytest.mark.parametrize("brightness", [0.15, 0.02])
def test_dark_selfie_is_rejected(brightness):
    images = read_genuine_submission("male")
    selfie = scale_brightness(images.selfie, brightness)

    assert decide_images(replace(images, selfie=selfie)).reason == "selfie_too_dark"


def test_blurred_selfie_is_rejected():
    images = read_genuine_submission("male")
    selfie = transform_jpeg(images.selfie, lambda image: image.filter(ImageFilter.GaussianBlur(5)))

    assert decide_images(replace(images, selfie=selfie)).reason == "selfie_blurry"


@pytest.mark.parametrize(
    ("field_name", "expected_reason"),
    [("selfie", "face_not_found"), ("id_photo", "id_photo_unreadable")],
)
def test_image_without_a_face_is_rejected(faceless_photo, field_name, expected_reason):
    images = replace(read_genuine_submission("female"), **{field_name: faceless_photo})

    assert decide_images(images).reason == expected_reason


def test_card_of_another_person_does_not_pass():
    images = replace(read_genuine_submission("male"), id_photo=read_face_fixture("female_card"))

    assert decide_images(images) == NEEDS_REVIEW
