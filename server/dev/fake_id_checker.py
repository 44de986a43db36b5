class FakeIdChecker:
    async def check_availability(self) -> bool:
        return True
