"""Movements of a face between two frames, in units that moving a flat photo cannot change."""

from math import dist
from statistics import fmean

from wabi.adapters.face_checks.measurements import Landmarks, Point


def compute_blink_ratio(open_face: Landmarks, closed_face: Landmarks) -> float:
    """Return the eyelid gap of `closed_face` as a share of the gap of `open_face`.

    Tilting a photo backwards shrinks the gap relative to the eye width but not relative to the
    eye-to-mouth distance, so the larger of the two ratios counts.
    """
    return max(
        closed_gap / open_gap if open_gap else 1.0
        for open_gap, closed_gap in zip(
            compute_eyelid_gaps(open_face), compute_eyelid_gaps(closed_face), strict=True
        )
    )


def compute_head_turn(frontal_face: Landmarks, turned_face: Landmarks) -> float:
    """Return how far the nose tip moved along the eye line, in eye distances."""
    return abs(compute_nose_offset(turned_face) - compute_nose_offset(frontal_face))


def compute_eyelid_gaps(face: Landmarks) -> tuple[float, float]:
    """Return the eyelid gap relative to the eye width and to the eye-to-mouth distance."""
    eyes = (face.left_eye, face.right_eye)
    gap = fmean(dist(eye.upper_lid, eye.lower_lid) for eye in eyes)
    eye_width = fmean(dist(eye.outer_corner, eye.inner_corner) for eye in eyes)
    eye_to_mouth_distance = dist(compute_midpoint(*compute_eye_centers(face)), face.mouth_center)
    return gap / eye_width, gap / eye_to_mouth_distance


def compute_nose_offset(face: Landmarks) -> float:
    """Return the nose tip's first coordinate in the basis (eye line, eye-to-mouth line).

    The coordinate is invariant under affine transforms, which approximate any movement of a flat
    photo. It changes only when the nose stands out of the plane of the eyes and the mouth.
    """
    left_center, right_center = compute_eye_centers(face)
    origin = compute_midpoint(left_center, right_center)
    eye_axis = subtract_points(left_center, right_center)
    mouth_axis = subtract_points(face.mouth_center, origin)
    nose = subtract_points(face.nose_tip, origin)
    return compute_cross_product(nose, mouth_axis) / compute_cross_product(eye_axis, mouth_axis)


def compute_eye_centers(face: Landmarks) -> tuple[Point, Point]:
    return (
        compute_midpoint(face.left_eye.outer_corner, face.left_eye.inner_corner),
        compute_midpoint(face.right_eye.outer_corner, face.right_eye.inner_corner),
    )


def compute_midpoint(first: Point, second: Point) -> Point:
    return (first[0] + second[0]) / 2, (first[1] + second[1]) / 2


def subtract_points(first: Point, second: Point) -> Point:
    return first[0] - second[0], first[1] - second[1]


def compute_cross_product(first: Point, second: Point) -> float:
    return first[0] * second[1] - first[1] * second[0]
