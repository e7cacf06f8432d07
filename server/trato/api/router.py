from fastapi import APIRouter

from trato.api import (
    accounts,
    addresses,
    auth,
    events,
    files,
    jobs,
    offers,
    providers,
    quotes,
    requests,
    socket,
    system,
    track_points,
)
from trato.schemas.base import ErrorResponse

router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    generate_unique_id_function=lambda route: route.name,
)
router.include_router(system.router)
router.include_router(auth.router)
router.include_router(accounts.router)
router.include_router(files.router)
router.include_router(addresses.router)
router.include_router(quotes.router)
router.include_router(requests.router)
router.include_router(offers.router)
router.include_router(jobs.router)
router.include_router(track_points.router)
router.include_router(providers.router)
router.include_router(events.router)
router.include_router(socket.router)
