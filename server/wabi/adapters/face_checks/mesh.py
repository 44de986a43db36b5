"""The points of MediaPipe's face mesh that the checks use."""

from wabi.adapters.face_checks.measurements import Eye, Landmarks, Point

# In the order of Eye's fields.
LEFT_EYE_INDICES = (263, 362, 386, 374)
RIGHT_EYE_INDICES = (33, 133, 159, 145)
NOSE_TIP_INDEX = 1
MOUTH_CENTER_INDEX = 13
BROW_CENTER_INDEX = 9
CHIN_INDEX = 152
CHEEK_INDICES = (234, 454)
# dlib's five alignment points: the corners of both eyes and the base of the nose.
ALIGNMENT_INDICES = (263, 362, 33, 133, 2)
FACE_BOX_INDICES = (BROW_CENTER_INDEX, CHIN_INDEX, *CHEEK_INDICES)
INNER_BOX_INDICES = (BROW_CENTER_INDEX, MOUTH_CENTER_INDEX, *LEFT_EYE_INDICES, *RIGHT_EYE_INDICES)

Box = tuple[int, int, int, int]


def select_landmarks(mesh: list[Point]) -> Landmarks:
    return Landmarks(
        left_eye=Eye(*(mesh[index] for index in LEFT_EYE_INDICES)),
        right_eye=Eye(*(mesh[index] for index in RIGHT_EYE_INDICES)),
        nose_tip=mesh[NOSE_TIP_INDEX],
        mouth_center=mesh[MOUTH_CENTER_INDEX],
    )


def compute_bounding_box(mesh: list[Point], indices: tuple[int, ...]) -> Box:
    x_values, y_values = zip(*(mesh[index] for index in indices), strict=True)
    return int(min(x_values)), int(min(y_values)), int(max(x_values)) + 1, int(max(y_values)) + 1


def compute_box_size(box: Box) -> int:
    left, top, right, bottom = box
    return max(right - left, bottom - top)


def compute_face_size(mesh: list[Point]) -> int:
    return compute_box_size(compute_bounding_box(mesh, FACE_BOX_INDICES))
