from tests.support.factory import generate_email, generate_password


async def post_sign_up(client, **fields):
    defaults = {"email": generate_email(), "password": generate_password(), "display_name": "Taro"}
    return await client.post("/auth/signup", json=defaults | fields)


async def post_sign_in(client, email, password):
    return await client.post("/auth/login", json={"email": email, "password": password})
