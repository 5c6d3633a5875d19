from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO
from threading import Barrier
from unittest.mock import DEFAULT, patch

import pytest
from django.db import connection
from django.utils import timezone
from pypdf import PdfReader

from flipcrate.labels.backend import CreatedLabel, LabelUnreachableError
from flipcrate.labels.tasks import queue_interrupted_purchases
from flipcrate.sync.change_set import current_change_set
from flipcrate.teams.models import Plan, Team
from tests.access.matrix import AMOUNT_PATTERN
from tests.client import pull_rows, push_mutation
from tests.factories.sales import SaleFactory
from tests.labels.api import (
    PDF,
    UPS_NUMBER,
    attach_pdf,
    buy_rate,
    download_pdf,
    list_rates,
    list_stored_files,
    request_rates,
)

pytestmark = pytest.mark.usefixtures("create_label")


@pytest.fixture
def rate(owner, sale, create_label):
    return list_rates(owner, sale)[0]


def count_charges(create_label):
    return len({call.kwargs["idempotency_key"] for call in create_label.call_args_list})


def crash_after_charge(member, rate):
    with (
        patch("flipcrate.labels.purchases.update_sale", side_effect=SystemError),
        pytest.raises(SystemError),
    ):
        buy_rate(member, rate)


def buy_concurrently(member, rates, create_label):
    """Hold every request inside the backend until all of them have reached it."""
    barrier = Barrier(len(rates), timeout=60)

    def wait_for_all_requests(*args, **kwargs):
        barrier.wait()
        return DEFAULT

    def send_request(rate):
        try:
            return buy_rate(member, rate).status_code
        finally:
            connection.close()

    create_label.side_effect = wait_for_all_requests
    with ThreadPoolExecutor(len(rates)) as executor:
        return sorted(executor.map(send_request, rates))


def test_tracking_number_becomes_an_outbound_package(owner, sale, rate):
    label = buy_rate(owner, rate).json()

    [package] = pull_rows(owner, "packages")
    assert (package["id"], package["trackingNumber"]) == (
        label["packageId"],
        label["trackingNumber"],
    )
    assert (package["direction"], package["saleId"]) == ("outbound", str(sale.id))


def test_cost_replaces_the_sales_shipping_cost(owner, rate):
    buy_rate(owner, rate)

    assert pull_rows(owner, "sales")[0]["shippingCost"] == "11.20"


def test_packer_opens_a_sample_label_without_an_amount(owner, packer, rate):
    label = buy_rate(owner, rate).json()

    [page] = PdfReader(BytesIO(download_pdf(packer, label["id"]).content)).pages

    assert (page.mediabox.width, page.mediabox.height) == (288, 432)
    assert {"SAMPLE", label["trackingNumber"]} <= set(page.extract_text().split())
    assert AMOUNT_PATTERN.findall(page.extract_text()) == []


def test_repeated_request_returns_the_same_label(owner, rate, create_label):
    assert buy_rate(owner, rate).json() == buy_rate(owner, rate).json()
    assert create_label.call_count == 1


def test_repeated_request_keeps_an_edited_shipping_cost(owner, sale, rate):
    buy_rate(owner, rate)
    push_mutation(owner, "sales", "update", sale.id, shippingCost="13.00")

    buy_rate(owner, rate)

    assert pull_rows(owner, "sales")[0]["shippingCost"] == "13.00"


def test_sale_gets_no_second_label(owner, sale, rate, create_label):
    buy_rate(owner, rate)

    assert buy_rate(owner, list_rates(owner, sale)[1]).json()["code"] == "label_exists"
    assert create_label.call_count == 1


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("indexes", "expected"), [((0, 0), [201, 201]), ((0, 1), [201, 400])])
def test_concurrent_requests_buy_once(owner, sale, create_label, indexes, expected):
    rates = list_rates(owner, sale)

    statuses = buy_concurrently(owner, [rates[index] for index in indexes], create_label)

    assert statuses == expected
    assert count_charges(create_label) == len(list_stored_files()) == 1


def test_retry_after_a_timeout_buys_once(owner, rate, create_label):
    create_label.side_effect = [LabelUnreachableError, DEFAULT]

    assert [buy_rate(owner, rate).status_code for _ in range(2)] == [503, 201]
    assert count_charges(create_label) == 1


def test_another_rate_after_a_timeout_finishes_the_first(owner, sale, rate, create_label):
    create_label.side_effect = [LabelUnreachableError, DEFAULT]
    buy_rate(owner, rate)

    error = buy_rate(owner, list_rates(owner, sale)[1]).json()

    assert error["code"] == "label_exists"
    assert [label["cost"] for label in pull_rows(owner, "labels")] == ["11.20"]


def test_refusal_of_a_timed_out_rate_does_not_block_the_next(owner, sale, create_label):
    usps_rate, ups_rate, *_ = list_rates(owner, sale, street="PO Box 12")
    create_label.side_effect = [LabelUnreachableError, DEFAULT, DEFAULT]
    buy_rate(owner, ups_rate)

    assert buy_rate(owner, usps_rate).json()["carrier"] == "USPS"


def test_attaching_waits_for_an_unconfirmed_purchase(owner, sale, rate, create_label):
    create_label.side_effect = LabelUnreachableError
    buy_rate(owner, rate)

    assert attach_pdf(owner, sale).json()["code"] == "conflict"


def test_retry_after_a_crash_buys_once(owner, rate, create_label):
    crash_after_charge(owner, rate)

    assert buy_rate(owner, rate).status_code == 201
    assert count_charges(create_label) == len(list_stored_files()) == 1


def test_task_recovers_a_crashed_purchase(owner, rate, create_label, time_machine):
    crash_after_charge(owner, rate)
    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    queue_interrupted_purchases()

    assert count_charges(create_label) == len(pull_rows(owner, "labels")) == 1


def test_backend_is_called_outside_the_team_lock(owner, rate, create_label):
    change_sets = []

    def record_change_set(*args, **kwargs):
        change_sets.append(current_change_set.get())
        return DEFAULT

    create_label.side_effect = record_change_set

    buy_rate(owner, rate)

    assert change_sets == [None]


def test_refusal_gives_its_reason_and_changes_nothing(owner, sale):
    ups_rate = list_rates(owner, sale, street="P.O. Box 12")[1]

    error = buy_rate(owner, ups_rate).json()

    assert error["message"] == "UPS doesn’t deliver to PO boxes. Choose a USPS rate."
    assert pull_rows(owner, "labels") == []
    assert pull_rows(owner, "sales")[0]["shippingCost"] == "5.00"


def test_label_with_a_reused_tracking_number_is_kept(team, owner, rate, create_label):
    attach_pdf(owner, SaleFactory(team=team))
    create_label.return_value = CreatedLabel(tracking_number=UPS_NUMBER, pdf=PDF)

    assert buy_rate(owner, rate).status_code == 201


def test_expired_rate_is_refused(owner, rate, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    assert buy_rate(owner, rate).json()["code"] == "label_refused"


def test_altered_token_is_refused(owner, rate):
    assert buy_rate(owner, {"token": rate["token"][1:]}).json()["code"] == "label_refused"


def test_another_team_cannot_use_the_token(other_team, rate):
    assert buy_rate(other_team.members.get(), rate).status_code == 404


def test_free_plan_gets_no_new_label(team, owner, sale, rate):
    Team.objects.filter(id=team.id).update(plan=Plan.FREE)

    responses = [request_rates(owner, sale), buy_rate(owner, rate), attach_pdf(owner, sale)]

    assert [response.status_code for response in responses] == [402, 402, 402]
