async def post_registration(client, player, event):
    return await client.post(f"/events/{event.id}/registrations", headers=player.headers)


async def delete_registration(client, player, registration_id):
    return await client.delete(f"/registrations/{registration_id}", headers=player.headers)
