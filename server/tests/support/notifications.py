from sorosoro.notifications.models import Notification


async def list_notifications(factory, client):
    return await factory.list_rows(Notification, user_id=client.profile.id)


async def list_notification_kinds(factory, client):
    """Return the kinds in alphabetical order."""
    return sorted(notification.kind for notification in await list_notifications(factory, client))
