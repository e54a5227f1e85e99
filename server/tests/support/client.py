from collections import Counter

from httpx import ASGITransport, AsyncClient


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def get_error_code(response):
    return None if response.is_success else response.json()["code"]


def count_outcomes(responses):
    return Counter(get_error_code(response) or "success" for response in responses)


class ApiClient(AsyncClient):
    """Calls the application in process. The *_json methods assert success and return the body."""

    def __init__(self, app, profile=None, access_token=None):
        headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
        super().__init__(transport=ASGITransport(app), base_url="http://testserver", headers=headers)
        self.profile = profile
        self.access_token = access_token

    async def get_json(self, path, **parameters):
        return read_json(await self.get(path, params=parameters))

    async def get_items(self, path, **parameters):
        return (await self.get_json(path, **parameters))["items"]

    async def get_all_pages(self, path, **parameters):
        page = await self.get_json(path, **parameters)
        items = page["items"]
        while page["next_cursor"]:
            page = await self.get_json(path, **parameters, cursor=page["next_cursor"])
            items += page["items"]
        return items

    async def post_json(self, path, **body):
        return read_json(await self.post(path, json=body))

    async def put_json(self, path, **body):
        return read_json(await self.put(path, json=body))

    async def patch_json(self, path, **body):
        return read_json(await self.patch(path, json=body))
