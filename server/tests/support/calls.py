"""Creates the records that a route needs in order to succeed."""

import itertools
from dataclasses import dataclass
from datetime import date, timedelta

from tests.support.factory import build_auth_headers, phone_numbers
from tests.support.images import create_image_bytes
from tests.support.pairs import create_messages, create_pair
from wabi.auth.codes import send_code
from wabi.auth.schemas import CodeRequest
from wabi.auth.service import issue_token
from wabi.core.clock import get_current_time
from wabi.profiles.photos import encode_photo_files, save_photo
from wabi.users.models import User
from wabi.verification.id_numbers import compute_id_number_hash
from wabi.verification.models import Verification

# FakeIdChecker asks for an issuer code for these.
id_numbers = (f"{prefix}0004" for prefix in itertools.count(73_519_284))


@dataclass(frozen=True)
class Call:
    """The caller's token, and the values for `Operation.build_request`."""

    token: str
    values: dict

    async def send_request(self, client, operation, *, token=None, **values):
        return await client.request(
            **operation.build_request(self.values | values),
            headers=build_auth_headers(token or self.token),
        )


async def arrange_call(factory, operation):
    """Return a call of `operation` that succeeds, on new records of its own."""
    match operation.definition["operationId"]:
        case "requestCode" | "registerUser":
            return Call(await create_registration_token(factory), {"phone": next(phone_numbers)})
        case "verifyCode":
            return await _arrange_sign_in(factory)
        case "submitVerification" | "requestIssuerCode" | "confirmIssuerCode":
            return await _arrange_unconfirmed_submission(factory)
        case "getPhoto" | "deletePhoto":
            return await _arrange_photo(factory)
        case "listBlocks" | "unblockUser" | "listReports":
            return await _arrange_block_and_report(factory)
        case "rankPosts" | "getPost" | "saveProfile":
            return await _arrange_connection(factory, caller_role="helper")
        case "requestConnection":
            return await _arrange_connection(factory, state="ended")
        case "acceptRequest" | "declineRequest":
            return await _arrange_connection(factory, state="requested", caller_role="helper")
        case "withdrawRequest":
            return await _arrange_connection(factory, state="requested")
        case _:
            return await _arrange_connection(factory)


async def create_registration_token(factory):
    settings = factory.resources.settings
    async with factory.resources.database.open_transaction() as session:
        return (await issue_token(session, settings=settings, phone=next(phone_numbers))).token


async def _arrange_sign_in(factory):
    user = await factory.create_family()
    await send_code(factory.resources, request=CodeRequest(phone=user.phone), ip_address=user.phone)
    code = factory.resources.adapters.sms_sender.get_code(user.phone)
    return Call(user.token, {"phone": user.phone, "code": code})


async def _arrange_unconfirmed_submission(factory):
    user, id_number = await factory.create_user(), next(id_numbers)
    await factory.save_record(
        Verification(
            user_id=user.id,
            id_number_hash=compute_id_number_hash(factory.resources.settings, id_number),
            dob=date(1995, 3, 10),
            provider_ref="pass",
            requires_issuer_code=True,
        )
    )
    return Call(user.token, {"id_number": id_number})


async def _arrange_photo(factory):
    family, helper = await factory.create_family(), await factory.create_helper()
    storage, files = factory.resources.storage, encode_photo_files(create_image_bytes())
    async with factory.resources.database.open_transaction() as session:
        for user_id in (family.id, helper.id):
            user = await session.get_one(User, user_id)
            await save_photo(session, storage=storage, user=user, files=files)
    return Call(family.token, {"user_id": helper.id})


async def _arrange_block_and_report(factory):
    family, helper = await factory.create_family(), await factory.create_helper()
    await factory.create_block(family, helper)
    await factory.create_report(family, helper)
    return Call(family.token, {"user_id": helper.id})


async def _arrange_connection(factory, *, state="active", caller_role="family"):
    family = await factory.create_family()
    post = await factory.create_post(family)
    responded_at = None if state == "requested" else get_current_time() - timedelta(days=2)
    pair = await create_pair(
        factory, state, family=family, job_post_id=post.id, responded_at=responded_at
    )
    if responded_at:
        await create_messages(factory, pair, [family, pair.helper])
    caller, other_user = (family, pair.helper) if caller_role == "family" else (pair.helper, family)
    review = await factory.create_review(caller, other_user)
    return Call(
        caller.token,
        {
            "user_id": other_user.id,
            "connection_id": pair.connection_id,
            "post_id": post.id,
            "job_post_id": post.id,
            "review_id": review.id,
        },
    )
