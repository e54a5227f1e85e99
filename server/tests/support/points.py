async def get_points_balance(client):
    return (await client.get_json("/me"))["points_balance"]


async def post_rating(client, visit, stars=5):
    return await client.post("/ratings", json={"source_id": visit["id"], "stars": stars})
