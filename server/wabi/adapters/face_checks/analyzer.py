"""Measurement of faces: MediaPipe for detection and landmarks, dlib for embeddings."""

from importlib.util import find_spec
from io import BytesIO
from pathlib import Path
from typing import NamedTuple

import dlib
import numpy as np
from mediapipe.python.solutions.face_detection import FaceDetection
from mediapipe.python.solutions.face_mesh import FaceMesh
from PIL import Image, ImageFilter, ImageOps

from wabi.adapters.face_checks.measurements import (
    Embedding,
    Face,
    Frame,
    Point,
    SubmissionMeasurements,
)
from wabi.adapters.face_checks.mesh import (
    ALIGNMENT_INDICES,
    INNER_BOX_INDICES,
    Box,
    compute_bounding_box,
    compute_box_size,
    compute_face_size,
    select_landmarks,
)
from wabi.verification.id_checker import SubmissionImages

# The pixel thresholds in `rules` assume the 480 x 640 frames that the app captures.
FRAME_SIZE = 640
SHARPNESS_CROP_SIZE = 96
# MediaPipe's default model finds only faces that fill much of the image.
FULL_RANGE_MODEL = 1


class Portrait(NamedTuple):
    image: Image.Image
    box: Box
    confidence: float


class FaceAnalyzer:
    """Holds the models, which take half a second to load. It is not thread-safe."""

    def __init__(self) -> None:
        model_directory = find_model_directory()
        self._aligner = dlib.shape_predictor(
            str(model_directory / "shape_predictor_5_face_landmarks.dat")
        )
        self._encoder = dlib.face_recognition_model_v1(
            str(model_directory / "dlib_face_recognition_resnet_model_v1.dat")
        )
        # Without refine_landmarks the eyelids of the mesh barely move in a blink.
        self._mesh = FaceMesh(static_image_mode=True, max_num_faces=3, refine_landmarks=True)
        self._portrait_detector = FaceDetection(model_selection=FULL_RANGE_MODEL)

    def measure_submission(self, images: SubmissionImages) -> SubmissionMeasurements:
        registry_face = None
        if images.registry_photo:
            registry_face = self.measure_frame(images.registry_photo).face
        return SubmissionMeasurements(
            frames=tuple(map(self.measure_frame, (images.selfie, *images.liveness_frames))),
            card_embedding=self.compute_card_embedding(images.id_photo),
            registry_embedding=registry_face.embedding if registry_face else None,
        )

    def measure_frame(self, jpeg: bytes) -> Frame:
        image = ImageOps.contain(open_jpeg(jpeg), (FRAME_SIZE, FRAME_SIZE))
        grayscale_image = image.convert("L")
        meshes = self._find_meshes(image)
        if not meshes:
            return Frame(luminance=measure_luminance(grayscale_image), face=None)

        mesh, *other_meshes = meshes
        # The inner box has no background, whose light would hide that a backlit face is dark.
        face_image = grayscale_image.crop(compute_bounding_box(mesh, INNER_BOX_INDICES))
        face = Face(
            size=compute_face_size(mesh),
            second_face_size=max(map(compute_face_size, other_meshes), default=0),
            sharpness=measure_sharpness(face_image),
            landmarks=select_landmarks(mesh),
            embedding=self._compute_mesh_embedding(image, mesh),
        )
        return Frame(luminance=measure_luminance(face_image), face=face)

    def compute_card_embedding(self, jpeg: bytes) -> Embedding | None:
        """Embed the card's portrait in the rotation that the detector is most confident of."""
        image = open_jpeg(jpeg)
        portraits = [
            portrait
            for angle in (0, 90, 180, 270)
            if (portrait := self._find_largest_portrait(image.rotate(angle, expand=True)))
        ]
        if not portraits:
            return None
        upright_portrait = max(portraits, key=lambda portrait: portrait.confidence)
        pixels = np.array(upright_portrait.image)
        alignment = self._aligner(pixels, dlib.rectangle(*upright_portrait.box))
        return tuple(self._encoder.compute_face_descriptor(pixels, alignment))

    def _find_meshes(self, image: Image.Image) -> list[list[Point]]:
        """Return the mesh of each face in pixels, largest face first."""
        faces = self._mesh.process(np.asarray(image)).multi_face_landmarks or []
        meshes = [
            [(point.x * image.width, point.y * image.height) for point in face.landmark]
            for face in faces
        ]
        return sorted(meshes, key=compute_face_size, reverse=True)

    def _find_largest_portrait(self, image: Image.Image) -> Portrait | None:
        """A card repeats its portrait in miniature as a security feature."""
        portraits = []
        for detection in self._portrait_detector.process(np.asarray(image)).detections or []:
            bounds = detection.location_data.relative_bounding_box
            box = (
                round(bounds.xmin * image.width),
                round(bounds.ymin * image.height),
                round((bounds.xmin + bounds.width) * image.width),
                round((bounds.ymin + bounds.height) * image.height),
            )
            portraits.append(Portrait(image, box, confidence=detection.score[0]))
        return max(portraits, key=lambda portrait: compute_box_size(portrait.box), default=None)

    def _compute_mesh_embedding(self, image: Image.Image, mesh: list[Point]) -> Embedding:
        # dlib's own aligner misplaces a turned head, which adds 0.1 or more to its distance.
        points = [dlib.point(*map(round, mesh[index])) for index in ALIGNMENT_INDICES]
        alignment = dlib.full_object_detection(dlib.rectangle(0, 0, *image.size), points)
        return tuple(self._encoder.compute_face_descriptor(np.array(image), alignment))


def find_model_directory() -> Path:
    # Importing the package would need pkg_resources, which setuptools no longer ships.
    package = find_spec("face_recognition_models")
    if package is None or package.origin is None:
        raise ModuleNotFoundError("face_recognition_models is not installed")
    return Path(package.origin).parent / "models"


def open_jpeg(jpeg: bytes) -> Image.Image:
    return Image.open(BytesIO(jpeg)).convert("RGB")


def measure_luminance(grayscale_image: Image.Image) -> float:
    return float(np.percentile(np.asarray(grayscale_image), 95))


def measure_sharpness(grayscale_image: Image.Image) -> float:
    """Return the ratio of fine to coarse detail, from which the image's contrast cancels out."""
    image = ImageOps.autocontrast(grayscale_image).resize((SHARPNESS_CROP_SIZE,) * 2)
    fine, medium, coarse = (
        np.asarray(image.filter(ImageFilter.GaussianBlur(radius)), dtype=float)
        for radius in (1, 2, 8)
    )
    coarse_detail = float(np.std(medium - coarse))
    return float(np.std(fine - medium)) / coarse_detail if coarse_detail else 0.0
