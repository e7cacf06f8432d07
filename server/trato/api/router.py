from fastapi import APIRouter, Depends

from trato.api import (
    accounts,
    addresses,
    auth,
    blocks,
    documents,
    earnings,
    events,
    files,
    jobs,
    offers,
    providers,
    quotes,
    reports,
    requests,
    safety_events,
    saved_addresses,
    shares,
    socket,
    staff_documents,
    staff_incidents,
    staff_jobs,
    staff_providers,
    system,
    threads,
    track_points,
    vehicles,
)
from trato.api.dependencies import get_reviewer

staff_router = APIRouter(prefix="/staff", tags=["staff"], dependencies=[Depends(get_reviewer)])
staff_router.include_router(staff_documents.router)
staff_router.include_router(staff_providers.router)
staff_router.include_router(staff_incidents.router)
staff_router.include_router(staff_jobs.router)

_RESOURCE_ROUTERS = (
    system.router,
    auth.router,
    accounts.router,
    saved_addresses.router,
    blocks.router,
    files.router,
    addresses.router,
    quotes.router,
    requests.router,
    offers.router,
    jobs.router,
    track_points.router,
    threads.router,
    safety_events.router,
    shares.router,
    reports.router,
    providers.router,
    documents.router,
    vehicles.router,
    earnings.router,
    events.router,
    socket.router,
    staff_router,
)

router = APIRouter()
# FastAPI matches a path again for each level of `include_router`, so the routes are in one list.
router.routes.extend(route for resource in _RESOURCE_ROUTERS for route in resource.routes)
