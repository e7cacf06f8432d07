"""Importing this package registers every table on `Base.metadata`."""

from trato.models import (  # noqa: F401
    accounts,
    addresses,
    auth,
    documents,
    events,
    face_comparisons,
    files,
    jobs,
    offers,
    providers,
    rate_limits,
    ratings,
    requests,
    saved_addresses,
    staff_actions,
    threads,
    track_points,
    vehicles,
)
