from tests.support.images import BLANK_IMAGE


async def get_own_user(client, user):
    return (await client.get("/me", headers=user.headers)).json()


async def get_rating(client, user):
    """Return the user's (ratingAvg, ratingCount)."""
    profile = (await get_own_user(client, user))["profile"]
    return profile["ratingAvg"], profile["ratingCount"]


async def upload_photo(client, user, content=BLANK_IMAGE):
    files = {"photo": ("photo.jpg", content)}
    return await client.put("/me/photo", files=files, headers=user.headers)
