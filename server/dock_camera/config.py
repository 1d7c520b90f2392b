import re
import tomllib
from functools import cached_property
from pathlib import Path
from typing import Annotated, Self

from pydantic import (
    BaseModel,
    ConfigDict,
    Field,
    FiniteFloat,
    HttpUrl,
    SecretStr,
    StringConstraints,
    ValidationError,
    field_validator,
    model_validator,
)

from dock_camera.errors import CameraError, format_validation_error
from dock_camera.vision.door_line import DoorLine, TruckSide
from dock_camera.vision.symbols import Symbol

STREAM_SCHEMES = ("rtsp://", "rtsps://")


class AnalysisConfig(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    marker_pattern: re.Pattern[str]
    door_line_coordinates: tuple[FiniteFloat, FiniteFloat, FiniteFloat, FiniteFloat] = Field(
        alias="door_line"
    )
    truck_side: TruckSide
    # Excludes pallets at the next door, which look smaller.
    min_marker_width_px: int = Field(default=0, ge=0)

    @cached_property
    def door_line(self) -> DoorLine:
        return DoorLine(self.door_line_coordinates, self.truck_side)

    def is_marker(self, symbol: Symbol) -> bool:
        is_near = symbol.size >= self.min_marker_width_px
        return is_near and self.marker_pattern.fullmatch(symbol.text) is not None

    @field_validator("marker_pattern")
    @classmethod
    def validate_marker_pattern(cls, pattern: re.Pattern[str]) -> re.Pattern[str]:
        if not pattern.pattern:
            raise ValueError("must not be empty")
        return pattern

    @field_validator("door_line_coordinates", mode="before")
    @classmethod
    def validate_coordinate_count(cls, coordinates: object) -> object:
        if not isinstance(coordinates, list) or len(coordinates) != 4:
            raise ValueError("must be four numbers: x1, y1, x2, y2")
        return coordinates

    @model_validator(mode="after")
    def validate_door_line(self) -> Self:
        DoorLine(self.door_line_coordinates, self.truck_side)
        return self


class CameraConfig(AnalysisConfig):
    server_url: HttpUrl
    integration_key: SecretStr
    dock: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=50)]
    # An RTSP URL, or the path of a video file.
    stream_url: SecretStr
    stream_timeout_sec: float = Field(default=10, ge=1, le=60)
    spool_directory: Path

    @property
    def is_live(self) -> bool:
        return self.stream_url.get_secret_value().startswith(STREAM_SCHEMES)

    @field_validator("integration_key")
    @classmethod
    def validate_integration_key(cls, key: SecretStr) -> SecretStr:
        # The HTTP client's error for an invalid header would quote the key.
        if not re.fullmatch(r"[!-~]+", key.get_secret_value()):
            raise ValueError("must be ASCII without spaces")
        return key

    @field_validator("stream_url")
    @classmethod
    def validate_stream_url(cls, stream_url: SecretStr) -> SecretStr:
        location = stream_url.get_secret_value()
        if not location.startswith(STREAM_SCHEMES) and not Path(location).is_file():
            raise ValueError("must be an rtsp:// or rtsps:// URL, or an existing file")
        return stream_url


def load_config(path: Path) -> CameraConfig:
    try:
        return CameraConfig.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except (tomllib.TOMLDecodeError, UnicodeDecodeError) as error:
        raise CameraError(f"{path} is not valid TOML: {error}") from None
    except ValidationError as error:
        raise CameraError(f"{path}: {format_validation_error(error)}") from None
