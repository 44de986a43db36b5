from dev.fake_id_checker import FakeIdChecker
from dev.fake_moderator_mailer import FakeModeratorMailer
from dev.fake_sms_sender import FakeSmsSender
from wabi.resources import Adapters

sms_sender = FakeSmsSender()
adapters = Adapters(
    sms_sender=sms_sender,
    id_checker=FakeIdChecker(),
    moderator_mailer=FakeModeratorMailer(),
    push_gateway=None,
)
