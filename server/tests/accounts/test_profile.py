async def test_update_profile_changes_only_sent_fields(member_client):
    await member_client.patch_json("/me", phone="090-0000-0001")

    profile = await member_client.get_json("/me")

    assert (profile["display_name"], profile["phone"]) == ("Aoi", "090-0000-0001")


async def test_update_profile_normalizes_full_width_phone(member_client):
    profile = await member_client.patch_json("/me", phone="０９０ー００００ー０００１")

    assert profile["phone"] == "090-0000-0001"


async def test_update_profile_ignores_role_and_points_balance(member_client):
    profile = await member_client.patch_json("/me", role="staff", points_balance=999)

    assert (profile["role"], profile["points_balance"]) == ("member", 0)


async def test_update_profile_refuses_null_display_name(member_client):
    response = await member_client.patch("/me", json={"display_name": None})

    assert response.status_code == 422
