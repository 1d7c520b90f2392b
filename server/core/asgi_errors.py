from rest_framework.exceptions import APIException
from starlette.responses import JSONResponse

from core.errors import build_error_body


def create_asgi_error_response(error: APIException) -> JSONResponse:
    """Returns the API's response to error, for middleware that answers before Django runs."""
    headers = {"WWW-Authenticate": "Bearer"} if error.status_code == 401 else None
    return JSONResponse(build_error_body(error), error.status_code, headers)
