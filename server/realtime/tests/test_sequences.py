import pytest
from django.db import transaction

from realtime.sequences import SequenceTracker, allocate_sequence_number, get_last_sequence_numbers


def test_each_site_has_its_own_sequence(site, other_site):
    allocate_sequence_number(site.id)
    allocate_sequence_number(site.id)

    assert get_last_sequence_numbers([site.id, other_site.id]) == {site.id: 2, other_site.id: 0}


def test_rolled_back_write_leaves_no_gap(site):
    with transaction.atomic():
        allocate_sequence_number(site.id)
        transaction.set_rollback(True)

    assert allocate_sequence_number(site.id) == 1


@pytest.mark.parametrize(
    ("received_numbers", "is_complete"),
    [
        pytest.param([6, 7, 8], True, id="in order"),
        pytest.param([8, 6, 7], True, id="out of order"),
        pytest.param([5, 6, 7, 8], True, id="one from before the subscription"),
        pytest.param([6, 8], False, id="gap"),
        pytest.param([6, 7], False, id="last one missing"),
    ],
)
def test_tracker_reports_whether_every_number_arrived(received_numbers, is_complete):
    tracker = SequenceTracker(last_number_before_subscription=5)
    for number in received_numbers:
        tracker.add_number(number)

    assert tracker.has_all_numbers_through(8) is is_complete
