import pytest
from sqlmodel import text

from app.ledger_audit.service import list_findings
from tests.support.orders import post_action

pytestmark = pytest.mark.usefixtures("consistent_ledger")

WRONG_BALANCE = "Users whose balance is not the sum of their transactions"
WRONG_LIFETIME_POINTS = "Users whose lifetime points are not the sum of their awards"
UNFORFEITED_BALANCE = "Deleted users with a balance"
WRONG_REQUESTER_AWARD_COUNT = "Completed orders without exactly one award to the requester"
WRONG_DEALER_AWARD_COUNT = "Completed orders without exactly one award to the dealer"
UNEARNED_AWARD = "Awards without a completed order of their user"
WRONG_AWARD_AMOUNT = "Awards whose points differ from the formula"
WRONG_DEDUCTION = "Redemptions not deducted exactly once in full"
WRONG_REVERSAL = "Redemptions whose reversals do not match their status"
WRONG_REDEMPTION_USER = "Deductions and reversals without a redemption of their user"

MISTRI_AWARDS = "type = 'earn' AND user_id = (SELECT id FROM users WHERE role = 'mistri')"
DEALER_AWARDS = "type = 'earn' AND user_id = (SELECT id FROM users WHERE role = 'dealer')"
DEDUCTIONS = "type = 'redeem'"
REVERSALS = "type = 'reversal'"


def build_deletion(condition):
    return f"DELETE FROM point_transactions WHERE {condition}"


def build_increment(condition):
    return f"UPDATE point_transactions SET points = points + 1 WHERE {condition}"


def build_reassignment(condition):
    architect_id = "(SELECT id FROM users WHERE role = 'architect')"
    return f"UPDATE point_transactions SET user_id = {architect_id} WHERE {condition}"


def build_duplication(condition):
    columns = "user_id, type, points, order_id, redemption_id, multiplier, created_at"
    return f"""
        ALTER TABLE point_transactions
            DROP CONSTRAINT uq_point_transactions_order_id_user_id,
            DROP CONSTRAINT uq_point_transactions_redemption_id_type;
        INSERT INTO point_transactions (id, {columns})
            SELECT gen_random_uuid(), {columns} FROM point_transactions WHERE {condition}
    """


CORRUPTIONS = {
    "changed balance": ("UPDATE wallets SET balance = balance + 1", WRONG_BALANCE),
    "missing wallet": ("DELETE FROM wallets WHERE balance = 0", WRONG_BALANCE),
    "missing adjustment": (build_deletion("type = 'adjust'"), WRONG_BALANCE),
    "changed lifetime points": ("UPDATE wallets SET lifetime_points = 1", WRONG_LIFETIME_POINTS),
    "missing forfeit": ("UPDATE wallets SET is_closed = true", UNFORFEITED_BALANCE),
    "missing requester award": (build_deletion(MISTRI_AWARDS), WRONG_REQUESTER_AWARD_COUNT),
    "doubled requester award": (build_duplication(MISTRI_AWARDS), WRONG_REQUESTER_AWARD_COUNT),
    "missing dealer award": (build_deletion(DEALER_AWARDS), WRONG_DEALER_AWARD_COUNT),
    "doubled dealer award": (build_duplication(DEALER_AWARDS), WRONG_DEALER_AWARD_COUNT),
    "award of an open order": ("UPDATE orders SET status = 'flagged'", UNEARNED_AWARD),
    "award to an unrelated user": (build_reassignment(MISTRI_AWARDS), UNEARNED_AWARD),
    "changed award": (build_increment(DEALER_AWARDS), WRONG_AWARD_AMOUNT),
    "missing deduction": (build_deletion(DEDUCTIONS), WRONG_DEDUCTION),
    "doubled deduction": (build_duplication(DEDUCTIONS), WRONG_DEDUCTION),
    "changed deduction": (build_increment(DEDUCTIONS), WRONG_DEDUCTION),
    "missing reversal": (build_deletion(REVERSALS), WRONG_REVERSAL),
    "doubled reversal": (build_duplication(REVERSALS), WRONG_REVERSAL),
    "changed reversal": (build_increment(REVERSALS), WRONG_REVERSAL),
    "reversal of a paid redemption": ("UPDATE redemptions SET status = 'paid'", WRONG_REVERSAL),
    "reversal to an unrelated user": (build_reassignment(REVERSALS), WRONG_REDEMPTION_USER),
}


async def test_consistent_ledger_has_no_findings(call_service):
    assert await call_service(list_findings) == []


async def test_party_deleted_before_completion_needs_no_award(
    create_order, mistri, dealer, call_service
):
    order = await create_order("delivered")
    (await dealer.delete("/me")).raise_for_status()
    (await post_action(mistri, order, "confirm")).raise_for_status()

    assert await call_service(list_findings) == []


@pytest.mark.parametrize(
    ("statement", "expected_description"), CORRUPTIONS.values(), ids=CORRUPTIONS.keys()
)
async def test_corruption_is_detected(session_factory, statement, expected_description):
    # The transaction is never committed, which also restores dropped constraints.
    async with session_factory() as session:
        await session.exec(text(statement))

        findings = await list_findings(session)

    assert expected_description in [finding.description for finding in findings]
