"""Builds and parses files. exports/ holds model-labelled samples made for this project."""

import io
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile
from zoneinfo import ZoneInfo

import pytest
from openpyxl import Workbook

from ingest.files.faults import FileRejectedError
from ingest.files.options import ParseOptions
from ingest.files.parser import parse_export

EXPORTS_DIRECTORY = Path(__file__).parent / "exports"
SITE_ZONE = ZoneInfo("Europe/Berlin")


def read_sample(file_name):
    return (EXPORTS_DIRECTORY / file_name).read_bytes()


def build_csv(*lines):
    return "".join(f"{line}\n" for line in lines).encode()


def create_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def edit_sheet_xml(content, edit):
    """Returns the XLSX content with edit applied to the bytes of its first sheet."""
    output = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            member = source.read(name)
            target.writestr(name, edit(member) if name.endswith("sheet1.xml") else member)
    return output.getvalue()


def parse_content(content, **options):
    return parse_export(content, SITE_ZONE, ParseOptions(**options))


def parse_pallets(content, **options):
    """Returns the values of each pallet together with those of its shipment."""
    return [
        manifest.shipment.values | pallet.values
        for manifest in parse_content(content, **options).manifests
        for pallet in manifest.pallets
    ]


def get_faults(content, **options):
    with pytest.raises(FileRejectedError) as error_info:
        parse_content(content, **options)
    return error_info.value.faults


def get_only_fault(content, **options):
    [fault] = get_faults(content, **options)
    return fault
