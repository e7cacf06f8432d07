KM_PER_DEGREE_OF_LATITUDE = 111.195

TEATRO_SOLIS = {"lat": -34.9078, "lng": -56.2011, "label": "Teatro Solís"}
ELLAURI_350 = {"lat": -34.9238, "lng": -56.1586, "label": "José Ellauri 350"}


def build_coordinates(*, distance_km):
    """Return the point `distance_km` north of the default pickup."""
    lat = TEATRO_SOLIS["lat"] + distance_km / KM_PER_DEGREE_OF_LATITUDE
    return {"lat": lat, "lng": TEATRO_SOLIS["lng"]}
