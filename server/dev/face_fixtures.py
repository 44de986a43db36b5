"""Reads the photos in FACE_FIXTURE_DIRECTORY, which docs/verification.md describes."""

from pathlib import Path

from wabi.verification.id_checker import SubmissionImages


def read_submission(
    directory: Path, person: str, turn_direction: str = "right"
) -> SubmissionImages:
    names = ("card", "eyes_open", "eyes_closed", "eyes_reopened", f"head_turned_{turn_direction}")
    card, selfie, closed, reopened, turned = (
        (directory / f"{person}_{name}.jpg").read_bytes() for name in names
    )
    return SubmissionImages(card, selfie, (closed, reopened, turned), registry_photo=reopened)
