from dataclasses import dataclass

Point = tuple[float, float]
Embedding = tuple[float, ...]


@dataclass(frozen=True)
class Eye:
    outer_corner: Point
    inner_corner: Point
    upper_lid: Point
    lower_lid: Point


@dataclass(frozen=True)
class Landmarks:
    """Positions in pixels."""

    left_eye: Eye
    right_eye: Eye
    nose_tip: Point
    mouth_center: Point


@dataclass(frozen=True)
class Face:
    """The largest face of a frame. Sizes are in pixels."""

    size: float
    second_face_size: float
    sharpness: float
    landmarks: Landmarks
    embedding: Embedding


@dataclass(frozen=True)
class Frame:
    """`luminance` (0 to 255) is the 95th percentile over `face`, or over a frame without one."""

    luminance: float
    face: Face | None


@dataclass(frozen=True)
class SubmissionMeasurements:
    """`frames` are in capture order: selfie, eyes closed, eyes open, head turned."""

    frames: tuple[Frame, ...]
    card_embedding: Embedding | None
    registry_embedding: Embedding | None
