from rest_framework.test import APIClient

from accounts.tests.factories import USER_PASSWORD
from tests.support.clients import create_bearer_client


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
