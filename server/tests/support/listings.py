async def list_matched_helper_ids(client, family, post):
    response = await client.get("/matches", params={"postId": str(post.id)}, headers=family.headers)
    return [item["helper"]["id"] for item in response.json()["items"]]


async def list_matched_post_ids(client, helper):
    response = await client.get("/posts", headers=helper.headers)
    return [item["post"]["id"] for item in response.json()["items"]]
