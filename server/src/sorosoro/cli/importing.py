from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import track

from sorosoro.cli.runtime import exit_with_errors, report_errors, run_transaction
from sorosoro.facilities.models import Category
from sorosoro.facility_import.conversion import find_list_category
from sorosoro.facility_import.reader import read_rows
from sorosoro.facility_import.service import import_rows


@report_errors()
def import_facilities(
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="A CSV file in UTF-8 or Shift_JIS.")],
    category: Annotated[Category | None, typer.Option(help="For rows that do not state a category.")] = None,
) -> None:
    """Import a facility list. Facilities that exist are left as they are."""
    rows = read_rows(file.read_bytes())
    default_category = category or find_list_category(rows)
    tracked_rows = track(rows, description="Importing", console=Console(stderr=True))
    report = run_transaction(lambda session: import_rows(session, tracked_rows, default_category))
    for message in report.messages:
        typer.echo(message)
    typer.echo(
        f"{report.created_count} created, {report.existing_count} already present, {report.skipped_count} skipped"
    )
    if report.created_count + report.existing_count == 0:
        exit_with_errors("file: has no row that can be imported")
