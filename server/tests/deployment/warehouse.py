import httpx

from accounts.tests.links import NEW_PASSWORD, build_password_form, find_link, get_secret
from tests.support.processes import wait_until

SITE_NAME = "Leeds"
ADMIN_EMAIL = "admin@example.com"


class RetryingClient:
    """Repeats a request after a connection failure or a 503, as feeds and phones do."""

    def __init__(self, client):
        self.client = client
        self.failure_count = 0

    def try_request(self, method, path, **options):
        try:
            response = self.client.request(method, path, **options)
            if response.status_code != 503:
                return response
        except httpx.TransportError:
            pass
        self.failure_count += 1
        return None

    def send_request(self, method, path, **options):
        response = wait_until(lambda: self.try_request(method, path, **options), timeout_sec=120)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response

    def get(self, path, **options):
        return self.send_request("GET", path, **options)

    def post(self, path, **options):
        return self.send_request("POST", path, **options)


class Warehouse:
    """A site that is set up as docs/deployment.md describes, and its three API clients."""

    def __init__(self, deployment):
        site_options = [f"--name={SITE_NAME}", "--timezone=UTC", f"--admin-email={ADMIN_EMAIL}"]
        link = find_link(deployment.run_command("create_site", *site_options))
        with deployment.create_client() as client:
            client.get("/set-password", params={"code": get_secret(link)}).raise_for_status()
            client.post("/set-password", data=build_password_form(link)).raise_for_status()
            login = {"email": ADMIN_EMAIL, "password": NEW_PASSWORD}
            tokens = client.post("/auth/login", json=login).json()

        key_command = ["create_integration_key", f"--site={SITE_NAME}"]
        self.wms_key = deployment.run_command(*key_command, "--source=wms")
        self.vision_key = deployment.run_command(*key_command, "--source=vision")
        self.access_token = tokens["accessToken"]
        self.secrets = [NEW_PASSWORD, get_secret(link), self.wms_key, self.vision_key]
        self.secrets += tokens.values()

        self.wms = RetryingClient(deployment.create_client(self.wms_key))
        self.camera = RetryingClient(deployment.create_client(self.vision_key))
        self.phone = RetryingClient(deployment.create_client(self.access_token))
        self.damage_type = self.phone.get("/damage-types").json()["results"][0]
        self.site_id = self.damage_type["siteId"]

    def count_failures(self):
        return sum(client.failure_count for client in [self.wms, self.camera, self.phone])
