from random import Random

import pytest

from shipping.models import LoadDiscrepancy
from shipping.tests.delivery import deliver_messages, shuffle_and_repeat
from shipping.tests.loading_day import LoadingDay

ACTION_COUNT = 90
MISTAKE_SEEDS = range(20)


def simulate_day(site, seed, has_mistakes):
    random = Random(seed)
    day = LoadingDay(random)
    day.run_actions(ACTION_COUNT, has_mistakes)
    deliver_messages(site, shuffle_and_repeat(day.messages, random))
    return day


@pytest.mark.parametrize("seed", MISTAKE_SEEDS)
def test_truck_is_ready_only_with_exactly_its_own_pallets_aboard(site, get_check, seed):
    day = simulate_day(site, seed, has_mistakes=True)

    assert [get_check(shipment.number)["isReady"] for shipment in day.shipments] == [
        day.is_ready(shipment) for shipment in day.shipments
    ]


@pytest.mark.parametrize("seed", range(8))
def test_day_without_mistakes_raises_no_alarm(site, seed):
    simulate_day(site, seed, has_mistakes=False)

    assert LoadDiscrepancy.objects.count() == 0


def test_simulated_days_end_with_both_ready_and_not_ready_trucks():
    days = [LoadingDay(Random(seed)) for seed in MISTAKE_SEEDS]
    for day in days:
        day.run_actions(ACTION_COUNT, has_mistakes=True)

    outcomes = {
        day.is_ready(shipment) for day in days for shipment in day.shipments if shipment.truck
    }

    assert outcomes == {True, False}
