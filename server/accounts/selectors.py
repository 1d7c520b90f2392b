from django.db.models import Q, QuerySet

from accounts.models import User


def search_users(users: QuerySet[User], search_text: str) -> QuerySet[User]:
    """Keeps the users whose name or e-mail address contains every word of search_text."""
    for word in search_text.split():
        users = users.filter(Q(display_name__icontains=word) | Q(email__icontains=word))
    return users
