from rest_framework.test import APIClient

from accounts.tests.factories import USER_PASSWORD
from accounts.tests.links import NEW_PASSWORD
from tests.support.clients import create_bearer_client

INVITED_EMAIL = "nadia@example.com"


def post_login(email, password=USER_PASSWORD, **request_meta):
    body = {"email": email, "password": password}
    return APIClient().post("/auth/login", body, format="json", **request_meta)


def post_refresh(tokens):
    return APIClient().post("/auth/refresh", {"refreshToken": tokens["refreshToken"]}, "json")


def post_logout(tokens):
    return APIClient().post("/auth/logout", {"refreshToken": tokens["refreshToken"]}, "json")


def post_password_reset(email, **request_meta):
    return APIClient().post("/auth/password-reset", {"email": email}, "json", **request_meta)


def get_me(tokens):
    return create_bearer_client(tokens["accessToken"]).get("/me")


def post_password_change(client, current_password=USER_PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/password", body)


def post_user(client, site, **overrides):
    body = {
        "email": INVITED_EMAIL,
        "displayName": "Nadia Okafor",
        "role": "operator",
        "siteIds": [site.id],
    }
    return client.post("/users", body | overrides)


def patch_user(client, user, **body):
    return client.patch(f"/users/{user.id}", body)


def post_invitation(client, user):
    return client.post(f"/users/{user.id}/invitation")
