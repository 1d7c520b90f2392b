import json
from pathlib import Path

import pytest
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from shipping.rules.markers import compute_check_digit, normalize_marker_code

MARKER_CASES = json.loads(Path(__file__).with_name("marker-cases.json").read_text())["cases"]

ssccs = st.text("0123456789", min_size=17, max_size=17).map(
    lambda digits: digits + compute_check_digit(digits)
)
syntax_tokens = st.sampled_from(["00", "(00)", "/00/", "]C1", "\x1d", "#", " ", "https://a", "10"])
scanned_texts = st.lists(st.one_of(syntax_tokens, ssccs, st.text(max_size=4))).map("".join)
other_elements = st.lists(
    st.one_of(
        st.sampled_from(["0209520123456788", "15270131", "3302041250", "3748\x1d", "10LOT7\x1d"]),
        ssccs.map(lambda sscc: f"40000{sscc}\x1d"),
    ),
    max_size=4,
).map("".join)


@pytest.mark.parametrize("case", MARKER_CASES, ids=lambda case: case["note"])
def test_label_form_gives_its_normalized_code(case):
    assert normalize_marker_code(case["input"]) == case["expected"]


@seed(1)
@settings(deadline=None, max_examples=300)
@given(ssccs, other_elements, other_elements)
def test_sscc_is_found_at_any_position_of_an_element_string(sscc, prefix, suffix):
    assert normalize_marker_code(f"]d2{prefix}00{sscc}{suffix}") == sscc


@seed(1)
@settings(deadline=None)
@given(ssccs, st.integers(0, 17), st.integers(1, 9))
def test_sscc_with_one_wrong_digit_is_left_unchanged(sscc, index, offset):
    text = f"00{sscc[:index]}{(int(sscc[index]) + offset) % 10}{sscc[index + 1 :]}"

    assert normalize_marker_code(text) == text


@seed(1)
@settings(deadline=None, max_examples=500)
@given(scanned_texts)
def test_normalizing_any_text_is_idempotent(text):
    code = normalize_marker_code(text)

    assert normalize_marker_code(code) == code
