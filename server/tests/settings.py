from dev_server.settings import *  # noqa: F403

# Argon2 takes tens of milliseconds for each password.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
