from pathlib import Path
from uuid import UUID

from wabi.core.database import Database
from wabi.core.settings import Settings
from wabi.verification.id_checker import SubmissionImages
from wabi.verification.image_store import ImageStore, index_images_by_name
from wabi.verification.models import Verification


async def export_images(
    settings: Settings, *, verification_id: UUID, output_directory: Path
) -> list[Path]:
    """Decrypt a submission's images for a moderator and return the paths of the JPEG files."""
    database = Database(settings.database_url)
    async with database.open_transaction() as session:
        verification = await session.get(Verification, verification_id)
    await database.engine.dispose()

    if verification is None:
        raise LookupError(f"Verification {verification_id} does not exist")
    if verification.selfie_path is None:
        raise LookupError(f"The images of verification {verification_id} have been deleted")
    images = await ImageStore(settings).load_images(verification)
    # A directory per submission, so that a photo from an earlier export cannot pass for this one's.
    return _write_private_files(images, output_directory / str(verification_id))


def _write_private_files(images: SubmissionImages, directory: Path) -> list[Path]:
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    paths = []
    for name, content in index_images_by_name(images).items():
        path = directory / f"{name}.jpg"
        path.write_bytes(content)
        paths.append(path)
    return paths
