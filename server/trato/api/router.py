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
from trato.schemas.base import ErrorResponse

staff_router = APIRouter(prefix="/staff", tags=["staff"], dependencies=[Depends(get_reviewer)])
staff_router.include_router(staff_documents.router)
staff_router.include_router(staff_providers.router)
staff_router.include_router(staff_incidents.router)
staff_router.include_router(staff_jobs.router)

router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    generate_unique_id_function=lambda route: route.name,
)
router.include_router(system.router)
router.include_router(auth.router)
router.include_router(accounts.router)
router.include_router(saved_addresses.router)
router.include_router(blocks.router)
router.include_router(files.router)
router.include_router(addresses.router)
router.include_router(quotes.router)
router.include_router(requests.router)
router.include_router(offers.router)
router.include_router(jobs.router)
router.include_router(track_points.router)
router.include_router(threads.router)
router.include_router(safety_events.router)
router.include_router(shares.router)
router.include_router(reports.router)
router.include_router(providers.router)
router.include_router(documents.router)
router.include_router(vehicles.router)
router.include_router(earnings.router)
router.include_router(events.router)
router.include_router(socket.router)
router.include_router(staff_router)
