import math

from sorosoro.geocoding.gazetteer import read_rows

MUNICIPALITY_COUNT_OF_JAPAN = 1741
KILOMETERS_PER_DEGREE = 111


def get_distance_km(first_row, second_row):
    lat_delta = float(first_row["lat"]) - float(second_row["lat"])
    lng_delta = (float(first_row["lng"]) - float(second_row["lng"])) * math.cos(math.radians(float(first_row["lat"])))
    return math.hypot(lat_delta, lng_delta) * KILOMETERS_PER_DEGREE


def test_gazetteer_has_47_prefectures():
    assert len(read_rows("prefectures.csv")) == 47


def test_gazetteer_has_23_tokyo_wards():
    rows = read_rows("municipalities.csv")

    assert sum(row["prefecture"] == "東京都" and row["name_ja"].endswith("区") for row in rows) == 23


def test_gazetteer_has_98_percent_of_municipalities():
    assert len(read_rows("municipalities.csv")) >= 0.98 * MUNICIPALITY_COUNT_OF_JAPAN


def test_stations_and_districts_are_within_20_km_of_their_municipality():
    municipalities = {(row["prefecture"], row["name_ja"]): row for row in read_rows("municipalities.csv")}

    distant_names = [
        row["name"]
        for row in read_rows("stations_and_districts.csv")
        if get_distance_km(row, municipalities[row["prefecture"], row["municipality"]]) > 20
    ]

    assert distant_names == []
