from typing import Protocol


class IdChecker(Protocol):
    async def check_availability(self) -> bool:
        """Return whether the issuer answers."""
