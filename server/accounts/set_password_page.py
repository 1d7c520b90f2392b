"""The page that invitation and reset links open."""

import secrets
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from accounts.forms import NewPasswordForm
from accounts.services.one_time_codes import find_valid_code
from accounts.services.passwords import redeem_code


def render_page(
    request: HttpRequest, template_name: str, status: int = 200, **context: Any
) -> HttpResponse:
    nonce = secrets.token_urlsafe(16)
    response = render(request, template_name, {**context, "nonce": nonce}, status=status)
    response["Content-Security-Policy"] = (
        f"default-src 'none'; style-src 'nonce-{nonce}'; form-action 'self'; "
        "frame-ancestors 'none'; base-uri 'none'"
    )
    response["Referrer-Policy"] = "no-referrer"
    response["X-Robots-Tag"] = "noindex"
    return response


def render_invalid_link(request: HttpRequest) -> HttpResponse:
    return render_page(request, "accounts/invalid_link.html", status=410)


# The page uses no cookie. The code is the only credential, and another origin does not know it.
@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
def handle_set_password(request: HttpRequest) -> HttpResponse:
    """Only a valid POST uses the code up, because mail scanners open links before the user does."""
    is_submitted = request.method == "POST"
    secret = (request.POST if is_submitted else request.GET).get("code", "")
    code = find_valid_code(secret)
    if code is None:
        return render_invalid_link(request)

    form = NewPasswordForm(code.user, request.POST if is_submitted else None)
    if not form.is_valid():
        status = 422 if is_submitted else 200
        return render_page(
            request, "accounts/set_password.html", status, user=code.user, secret=secret, form=form
        )
    if not redeem_code(code, form.cleaned_data["password"]):
        return render_invalid_link(request)
    return render_page(request, "accounts/password_saved.html", user=code.user)
