import re
from urllib.parse import parse_qs, urlsplit

from django.test import Client

NEW_PASSWORD = "violet-forklift-morning"


def find_link(text):
    return re.search(r"https?://\S+/set-password\S+", text).group()


def get_secret(link):
    return parse_qs(urlsplit(link).query)["code"][0]


def build_password_form(link, password=NEW_PASSWORD, **overrides):
    form = {"code": get_secret(link), "password": password, "repeated_password": password}
    return form | overrides


def submit_password(link, **form_values):
    return Client().post("/set-password", build_password_form(link, **form_values))
