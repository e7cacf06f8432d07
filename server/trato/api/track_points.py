from fastapi import APIRouter

from trato.api.dependencies import CurrentUser, Session
from trato.schemas.track_points import TrackPointBatch, TrackPointReceipt
from trato.services.track_points import PositionReport, store_positions

router = APIRouter(prefix="/track-points", tags=["location"])


@router.post("")
async def post_track_points(
    body: TrackPointBatch, session: Session, user: CurrentUser
) -> TrackPointReceipt:
    modes = await store_positions(session, [PositionReport(user.id, item) for item in body.points])
    return TrackPointReceipt(tracking_mode=modes[user.id])
