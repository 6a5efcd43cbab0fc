async def test_review_adds_the_reviewer_and_keeps_the_version(client, referral, member):
    response = await client.post(f"/referrals/{referral.id}/reviews")

    assert response.status_code == 201
    assert (response.json()["reviewedBy"], response.json()["version"]) == ([str(member.id)], 1)


async def test_repeated_review_lists_the_reviewer_once(client, referral, member):
    await client.post(f"/referrals/{referral.id}/reviews")

    response = await client.post(f"/referrals/{referral.id}/reviews")

    assert (response.status_code, response.json()["reviewedBy"]) == (200, [str(member.id)])
