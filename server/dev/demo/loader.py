from wabi.resources import Resources


async def load_demo_data(resources: Resources) -> None:
    await resources.database.engine.dispose()
