import asyncio

from typer.testing import CliRunner

from app.cli import cli
from tests.support.points import set_lifetime_points


async def run_audit(database_url):
    """Return the exit code and output lines. The command starts its own event loop."""
    result = await asyncio.to_thread(
        CliRunner().invoke, cli, ["audit-ledger"], env={"DATABASE_URL": str(database_url)}
    )
    return result.exit_code, result.output.splitlines()


async def test_consistent_ledger_exits_with_0(settings, consistent_ledger):
    assert await run_audit(settings.database_url) == (0, ["The ledger is consistent."])


async def test_finding_names_its_record_and_exits_with_1(settings, mistri, call_service):
    await call_service(set_lifetime_points, mistri, 1)

    assert await run_audit(settings.database_url) == (
        1,
        ["Users whose lifetime points are not the sum of their awards: 1", f"  {mistri.user_id}"],
    )


async def test_long_finding_is_truncated(settings, mistri, dealer, call_service, monkeypatch):
    monkeypatch.setattr("app.ledger_audit.service.MAX_SAMPLE_SIZE", 1)
    for user in (mistri, dealer):
        await call_service(set_lifetime_points, user, 1)

    _, lines = await run_audit(settings.database_url)

    assert lines[1:] == [f"  {min(mistri.user_id, dealer.user_id)}", "  and 1 more"]


async def test_unreachable_database_gives_one_line_that_names_the_setting(unused_tcp_port):
    exit_code, [line] = await run_audit(f"postgresql://postgres@127.0.0.1:{unused_tcp_port}/absent")

    assert exit_code == 1
    assert "DATABASE_URL" in line
