async def get_rating(client, user):
    """Return the user's (ratingAvg, ratingCount)."""
    profile = (await client.get("/me", headers=user.headers)).json()["profile"]
    return profile["ratingAvg"], profile["ratingCount"]
