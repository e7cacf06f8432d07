import pytest
from hypothesis import given
from hypothesis import strategies as st

from trato.domain.enums import JobAction, JobStatus, Role, Service
from trato.domain.job_transitions import STARTED_JOB_STATUSES, list_lifecycle_actions


def build_job_states(*, statuses=tuple(JobStatus), roles=(Role.CUSTOMER, Role.PROVIDER)):
    return st.fixed_dictionaries(
        {
            "status": st.sampled_from(statuses),
            "service": st.sampled_from(Service),
            "role": st.sampled_from(roles),
            "is_activated": st.booleans(),
        }
    )


@pytest.mark.parametrize(
    ("service", "status", "expected"),
    [
        (Service.RIDE, JobStatus.ASSIGNED, JobAction.ARRIVE),
        (Service.RIDE, JobStatus.ARRIVED, JobAction.START),
        (Service.RIDE, JobStatus.STARTED, JobAction.COMPLETE),
        (Service.DELIVERY, JobStatus.STARTED, JobAction.PICK_UP),
        (Service.PARCEL, JobStatus.STARTED, JobAction.PICK_UP),
        (Service.FREIGHT, JobStatus.PICKED_UP, JobAction.COMPLETE),
    ],
)
def test_first_provider_action_is_the_forward_step(service, status, expected):
    actions = list_lifecycle_actions(
        status=status, service=service, role=Role.PROVIDER, is_activated=True
    )

    assert actions[0] is expected


@given(build_job_states(statuses=(JobStatus.COMPLETED, JobStatus.CANCELLED)))
def test_closed_job_has_no_actions(state):
    assert list_lifecycle_actions(**state) == []


@given(build_job_states(statuses=STARTED_JOB_STATUSES))
def test_started_job_cannot_be_cancelled(state):
    assert JobAction.CANCEL not in list_lifecycle_actions(**state)


@given(build_job_states(roles=(Role.CUSTOMER,)))
def test_customer_cannot_advance_a_job(state):
    customer_actions = {JobAction.CANCEL, JobAction.REGENERATE_PIN, JobAction.END_EARLY}

    assert set(list_lifecycle_actions(**state)) <= customer_actions
