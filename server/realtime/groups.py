from uuid import UUID


def get_site_group(site_id: UUID) -> str:
    return f"site.{site_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"
