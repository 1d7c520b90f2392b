import factory

from accounts.models import Site, User

USER_PASSWORD = "factory-default-password"


class SiteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Site

    name = factory.Sequence(lambda index: f"Site {index}")
    timezone = "Europe/Berlin"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User
        skip_postgeneration_save = True

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
    role = "operator"
    password = factory.django.Password(USER_PASSWORD)

    @factory.post_generation
    def sites(self, create, sites):
        self.sites.set(sites or [])
