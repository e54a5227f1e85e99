import pytest

from sorosoro.facilities.models import Category, Facility
from sorosoro.facility_import.conversion import infer_category
from tests.support.search import search_names

HEADER = "name,reading,category,address,lat,lng,phone"
ROW = "みどり歯科,ミドリシカ,dentist,東京都渋谷区神南1-1,35.66,139.70,03-0000-0101"
PLAIN_FILE = f"{HEADER}\n{ROW}\n"


@pytest.fixture
def import_text(run_command, tmp_path):
    async def run_import(text, *options, encoding="utf-8"):
        path = tmp_path / "facilities.csv"
        path.write_bytes(text.encode(encoding))
        return await run_command("import-facilities", path, *options)

    return run_import


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        pytest.param(PLAIN_FILE, "utf-8", id="plain"),
        pytest.param(PLAIN_FILE, "utf-8-sig", id="byte order mark"),
        pytest.param(PLAIN_FILE, "cp932", id="Shift_JIS"),
        pytest.param(PLAIN_FILE.replace(",", "\t"), "utf-16", id="Excel Unicode text"),
        pytest.param(PLAIN_FILE.replace(",", ";").replace(".", ","), "utf-8", id="semicolons and decimal commas"),
        pytest.param(f"施設一覧\r\n\r\n{HEADER.upper()}\r\n,,,\r\n{ROW}", "utf-8", id="title and empty rows"),
        pytest.param(f"名称,名称_カナ,業種,所在地_連結表記,緯度,経度,電話番号\n{ROW}", "cp932", id="Japanese columns"),
    ],
)
async def test_file_variant_gives_same_facility(import_text, factory, text, encoding):
    await import_text(text, encoding=encoding)

    [row] = await factory.list_rows(Facility)
    assert (row.name, row.name_kana, row.category, row.address, row.lat, row.lng, row.phone) == (
        "みどり歯科",
        "ミドリシカ",
        "dentist",
        "東京都渋谷区神南1-1",
        35.66,
        139.7,
        "03-0000-0101",
    )


@pytest.fixture
async def imported_facility(import_text, factory):
    await import_text(PLAIN_FILE)
    return (await factory.list_rows(Facility))[0]


async def test_imported_facility_has_unknown_hours(imported_facility):
    assert imported_facility.hours is None


@pytest.mark.parametrize("feature_flag", ["queue_enabled", "reserve_enabled", "takeout_enabled"])
async def test_imported_facility_has_feature_flag_off(imported_facility, feature_flag):
    assert getattr(imported_facility, feature_flag) is False


async def test_imported_facility_is_found_by_name_kana(imported_facility, guest_client):
    assert await search_names(guest_client, q="みどりしか") == [imported_facility.name]


async def test_same_name_and_position_in_another_list_adds_no_facility(import_text, imported_facility):
    result = await import_text(PLAIN_FILE.replace("神南1-1", "神南一丁目1番"))

    assert result.stdout.strip() == "0 created, 1 already present, 0 skipped"


async def test_second_import_keeps_staff_edits_and_adds_no_facility(import_text, factory):
    await import_text(PLAIN_FILE)
    [facility] = await factory.list_rows(Facility)
    await factory.save_row(facility, name="Midori Dental")

    await import_text(PLAIN_FILE)

    assert [row.name for row in await factory.list_rows(Facility)] == ["Midori Dental"]


@pytest.mark.parametrize(
    ("position", "reason"), [("0.0,0.0", "no position"), ("139.7,35.6", "lat=139.7 is outside Japan")]
)
async def test_skipped_row_is_listed_with_line_and_reason(import_text, position, reason):
    result = await import_text(f'name,address,lat,lng\nA病院,"Two\nlines",35.6,139.7\nB病院,1-1,{position}\n')

    assert f"Line 4 skipped: {reason}" in result.stdout


async def test_report_ends_with_counts(import_text):
    result = await import_text("name,address,lat,lng\nA病院,1-1,35.6,139.7\nB病院,1-1,,\n")

    assert result.stdout.splitlines()[-1] == "1 created, 0 already present, 1 skipped"


async def test_file_without_position_columns_is_refused(import_text):
    result = await import_text("name,address\nA病院,1-1\n")

    assert (result.exit_code, "has no position columns" in result.stderr) == (1, True)


async def test_unclosed_quote_is_refused_with_its_line(import_text):
    result = await import_text(f'{HEADER}\n"{ROW}\n{ROW}\n')

    assert "line 2 has a quote that is not closed" in result.stderr


async def test_phone_without_leading_zero_is_left_out_and_reported(import_text):
    result = await import_text(PLAIN_FILE.replace("03-0000-0101", "300000101"))

    assert "left out phone='300000101'" in result.stdout


@pytest.mark.parametrize(
    ("name", "expected"),
    [("山田歯科医院", "dentist"), ("さくら動物病院", "veterinary"), ("東都歯科大学病院", "hospital")],
)
async def test_category_is_inferred_from_name(import_text, factory, name, expected):
    await import_text(f"name,address,lat,lng\n{name},1-1,35.6,139.7\n")

    assert [row.category for row in await factory.list_rows(Facility)] == [expected]


async def test_category_option_applies_only_to_rows_without_category(import_text, factory):
    await import_text(f"{PLAIN_FILE}Aoba,,,1-1,35.6,139.7,\n", "--category", "osteopathy")

    assert sorted(row.category for row in await factory.list_rows(Facility)) == ["dentist", "osteopathy"]


@pytest.mark.parametrize("category", list(Category))
def test_each_category_value_names_itself(category):
    assert infer_category(category.value) is category


async def test_row_in_uniform_list_takes_category_of_list(import_text, factory):
    names = [*(f"第{index}接骨院" for index in range(9)), "Aoba"]

    await import_text("name,address,lat,lng\n" + "".join(f"{name},1-1,35.6,139.7\n" for name in names))

    assert [row.category for row in await factory.list_rows(Facility, name="Aoba")] == ["osteopathy"]
