import hashlib
import uuid

import factory
from django.core.files.base import ContentFile
from django.utils import timezone

from accounts.tests.factories import SiteFactory, UserFactory
from damage.models import DamagePhoto, DamageReport, DamageType
from tests.support.images import create_jpeg


class DamageTypeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DamageType

    site = factory.SubFactory(SiteFactory)
    label = factory.Sequence(lambda index: f"Damage type {index}")


class DamagePhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DamagePhoto

    class Params:
        content = factory.LazyFunction(create_jpeg)

    external_id = factory.LazyAttribute(lambda photo: photo.report.photo_ids[0])
    file = factory.LazyAttribute(lambda photo: ContentFile(photo.content, "photo.jpg"))
    size_bytes = factory.LazyAttribute(lambda photo: len(photo.content))
    sha256 = factory.LazyAttribute(lambda photo: hashlib.sha256(photo.content).hexdigest())


class DamageReportFactory(factory.django.DjangoModelFactory):
    """A submitted report with one photo. It needs asset, and does not change that asset."""

    class Meta:
        model = DamageReport
        skip_postgeneration_save = True

    site = factory.SelfAttribute("asset.site")
    type = factory.SubFactory(DamageTypeFactory, site=factory.SelfAttribute("..site"))
    severity = "minor"
    status = "submitted"
    photo_ids = factory.LazyFunction(lambda: [uuid.uuid4()])
    created_by = factory.LazyAttribute(lambda report: UserFactory(sites=[report.site]))
    created_at = factory.LazyFunction(timezone.now)
    received_at = factory.SelfAttribute("created_at")
    photo = factory.RelatedFactory(DamagePhotoFactory, factory_related_name="report")
