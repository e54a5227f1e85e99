"""The routes are synchronous, so that the first call loads the gazetteer in a thread."""

from fastapi import APIRouter

from sorosoro.core.fields import Latitude, Longitude, Name
from sorosoro.core.schemas import ItemList
from sorosoro.geocoding import service
from sorosoro.geocoding.schemas import Area

router = APIRouter(prefix="/geocode", tags=["geocoding"])


@router.get("")
def geocode_area(q: Name) -> Area:
    return service.geocode_area(q)


@router.get("/suggestions")
def suggest_areas(q: Name) -> ItemList[Area]:
    return ItemList(items=service.suggest_areas(q))


@router.get("/nearest")
def find_nearest_area(lat: Latitude, lng: Longitude) -> Area:
    return service.find_nearest_area(lat, lng)
