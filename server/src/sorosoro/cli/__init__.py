"""The `sorosoro` command."""

import typer

from sorosoro.cli import importing, provisioning, server

app = typer.Typer(help="Run and administer the Sorosoro server.", no_args_is_help=True, add_completion=False)
app.command("migrate")(server.migrate_database)
app.command("serve")(server.serve_api)
app.command("create-facility")(provisioning.create_facility)
app.command("create-staff")(provisioning.create_staff)
app.command("create-coupon")(provisioning.create_coupon)
app.command("import-facilities")(importing.import_facilities)
