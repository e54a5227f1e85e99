async def post_claim(client, coupon):
    return await client.post(f"/coupons/{coupon.id}/claim")


async def post_use(client, coupon):
    return await client.post(f"/coupons/{coupon.id}/use")


async def list_coupon_titles(client, **parameters):
    return [coupon["title"] for coupon in await client.get_all_pages("/coupons", **parameters)]
