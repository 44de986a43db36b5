"""Thresholds that turn measurements into a decision. docs/verification.md gives their limits."""

from math import dist

from wabi.adapters.face_checks.geometry import compute_blink_ratio, compute_head_turn
from wabi.adapters.face_checks.measurements import Face, Frame, SubmissionMeasurements
from wabi.verification.id_checker import NEEDS_REVIEW, PASSED, Decision, build_rejection
from wabi.verification.models import RejectionReason
from wabi.verification.schemas import LIVENESS_FRAME_COUNT

MIN_FACE_SIZE = 110
MAX_SECOND_FACE_RATIO = 0.5
# A threshold on mean luminance would reject well-lit dark skin.
MIN_LUMINANCE = 35
MIN_SHARPNESS = 0.15

MAX_BLINK_RATIO = 0.70
MIN_HEAD_TURN = 0.18

# Embedding distances. dlib's customary 0.60 accepts about one in eight pairs of different Black
# women, so it can reject a match but not accept one.
MAX_MATCH_DISTANCE = 0.50
MAX_REVIEW_DISTANCE = 0.60
MAX_CARD_DISTANCE = 0.60
MAX_TURNED_FRAME_DISTANCE = 0.65


def decide_submission(measurements: SubmissionMeasurements) -> Decision:
    """Check image quality first, because its advice also fixes the failures that it causes."""
    for frame in measurements.frames:
        if reason := find_frame_defect(frame):
            return build_rejection(reason)

    selfie, *liveness_faces = (frame.face for frame in measurements.frames if frame.face)
    # Only the selfie has to be sharp: the other frames are captured in motion.
    if selfie.sharpness < MIN_SHARPNESS:
        return build_rejection(RejectionReason.SELFIE_BLURRY)
    if reason := find_liveness_defect(selfie, liveness_faces):
        return build_rejection(reason)
    return decide_match(selfie, measurements)


def find_frame_defect(frame: Frame) -> RejectionReason | None:
    if frame.luminance < MIN_LUMINANCE:
        return RejectionReason.SELFIE_TOO_DARK
    if frame.face is None or frame.face.size < MIN_FACE_SIZE:
        return RejectionReason.FACE_NOT_FOUND
    if frame.face.second_face_size >= frame.face.size * MAX_SECOND_FACE_RATIO:
        return RejectionReason.MULTIPLE_FACES
    return None


def find_liveness_defect(selfie: Face, liveness_faces: list[Face]) -> RejectionReason | None:
    if len(liveness_faces) != LIVENESS_FRAME_COUNT:
        return RejectionReason.BLINK_NOT_DETECTED
    closed_face, reopened_face, turned_face = liveness_faces

    if (
        dist(selfie.embedding, closed_face.embedding) > MAX_MATCH_DISTANCE
        or dist(selfie.embedding, reopened_face.embedding) > MAX_MATCH_DISTANCE
        or dist(selfie.embedding, turned_face.embedding) > MAX_TURNED_FRAME_DISTANCE
    ):
        return RejectionReason.FACE_MISMATCH
    if any(
        compute_blink_ratio(open_face.landmarks, closed_face.landmarks) > MAX_BLINK_RATIO
        for open_face in (selfie, reopened_face)
    ):
        return RejectionReason.BLINK_NOT_DETECTED
    if compute_head_turn(selfie.landmarks, turned_face.landmarks) < MIN_HEAD_TURN:
        return RejectionReason.HEAD_TURN_NOT_DETECTED
    return None


def decide_match(selfie: Face, measurements: SubmissionMeasurements) -> Decision:
    if measurements.card_embedding is None:
        return build_rejection(RejectionReason.ID_PHOTO_UNREADABLE)
    # Anyone can print a card, so its portrait alone never passes.
    if measurements.registry_embedding is None:
        return NEEDS_REVIEW

    registry_distance = dist(selfie.embedding, measurements.registry_embedding)
    card_distance = dist(selfie.embedding, measurements.card_embedding)
    if registry_distance > MAX_REVIEW_DISTANCE:
        return build_rejection(RejectionReason.FACE_MISMATCH)
    if registry_distance <= MAX_MATCH_DISTANCE and card_distance <= MAX_CARD_DISTANCE:
        return PASSED
    return NEEDS_REVIEW
