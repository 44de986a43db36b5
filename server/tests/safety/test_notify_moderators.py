from unittest.mock import patch

from tests.support.verification import BORDERLINE_ID_NUMBER
from wabi.safety.moderator_mailer import MailDeliveryError
from wabi.safety.tasks import notify_moderators


async def test_mails_only_the_id_of_a_new_report(
    resources, factory, family, helper, moderator_mailer
):
    report = await factory.create_report(family, helper, details="She asked for a fee")

    await notify_moderators(resources)

    expected_body = f"These ids are new in the moderation_queue view:\n\n{report.id}"
    assert moderator_mailer.mails == [("Wabi: new reports to review (1)", expected_body)]


async def test_mails_only_verifications_that_need_review(
    resources, create_applicant, moderator_mailer, sql
):
    borderline = await create_applicant()
    await borderline.complete_attempt(BORDERLINE_ID_NUMBER)
    [verification] = sql.execute("SELECT id FROM verifications")
    await (await create_applicant()).submit_verification()

    await notify_moderators(resources)

    [(_, body)] = moderator_mailer.mails
    assert body.splitlines()[2:] == [str(verification.id)]


async def test_mails_a_report_once(resources, factory, family, helper, moderator_mailer):
    await factory.create_report(family, helper)

    await notify_moderators(resources)
    await notify_moderators(resources)

    assert len(moderator_mailer.mails) == 1


async def test_the_next_run_retries_a_failed_mail(
    resources, factory, family, helper, moderator_mailer
):
    await factory.create_report(family, helper)
    with patch.object(moderator_mailer, "send_mail", side_effect=MailDeliveryError):
        await notify_moderators(resources)

    await notify_moderators(resources)

    assert len(moderator_mailer.mails) == 1
