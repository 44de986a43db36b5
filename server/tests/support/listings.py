"""The first page of each ranked list."""


async def list_helpers(client, family, post):
    response = await client.get("/matches", params={"postId": str(post.id)}, headers=family.headers)
    return response.raise_for_status().json()["items"]


async def list_posts(client, helper):
    response = await client.get("/posts", headers=helper.headers)
    return response.raise_for_status().json()["items"]


async def list_matched_helper_ids(client, family, post):
    return [item["helper"]["id"] for item in await list_helpers(client, family, post)]


async def list_matched_post_ids(client, helper):
    return [item["post"]["id"] for item in await list_posts(client, helper)]
