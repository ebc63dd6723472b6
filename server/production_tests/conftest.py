import os
from concurrent.futures import ThreadPoolExecutor

import django
import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox
from django.conf import settings

from production_tests.database import create_database
from production_tests.deployment import Deployment, create_bucket
from production_tests.environment import ASGI_PORTS, HOST, SERVER_VARIABLES, SMTP_PORT

# Production has no test login, so this process creates accounts in the deployment's database
# and signs their tokens with its SECRET_KEY. It has no pool, which would outlive a disconnect.
os.environ.update(SERVER_VARIABLES, DJANGO_SETTINGS_MODULE="dev.settings")
del settings.DATABASES["default"]["OPTIONS"]["pool"]
django.setup()

from production_tests.clients import Learner, create_http_client, get_answer_clip  # noqa: E402 (needs the loaded apps)

LEARNER_COUNT = 4


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    """Logs stay in pytest's temporary directory, one file per process."""
    deployment = Deployment(tmp_path_factory.mktemp("deployment"))
    with create_database():
        try:
            # Only beat queries the database unprompted, so the others load during the migration.
            for service in deployment.services:
                if service is not deployment.beat:
                    service.start()
            migration = deployment.run_command("migrate")
            assert migration.returncode == 0, migration.stderr
            deployment.start_services()
            yield deployment
        finally:
            deployment.kill_services()


@pytest.fixture(scope="session", autouse=True)
def bucket(deployment):
    return create_bucket()


@pytest.fixture(autouse=True)
def restart_killed_services(deployment):
    django.db.connection.close()
    deployment.start_services()


@pytest.fixture
def mailbox(tmp_path):
    handler = Mailbox(tmp_path / "mail")
    controller = Controller(handler, hostname=HOST, port=SMTP_PORT, server_hostname="localhost")
    controller.start()
    yield handler.mailbox
    controller.stop()


@pytest.fixture
def guest_client():
    with create_http_client(ASGI_PORTS[0]) as client:
        yield client


@pytest.fixture
def learner():
    """A learner on the first ASGI process, with no talk yet."""
    learner = Learner(ASGI_PORTS[0])
    yield learner
    learner.stop_heartbeats()


@pytest.fixture
def executor():
    with ThreadPoolExecutor(2 * LEARNER_COUNT) as executor:
        yield executor


@pytest.fixture
def learners(executor):
    """Learners alternating between the ASGI processes, each in a talk with one answered turn."""

    def start_talk_and_answer(learner):
        learner.start_talk()
        learner.submit_turn().raise_for_status()

    get_answer_clip()  # espeak-ng is not thread-safe, so synthesize before the threads start.
    learners = [Learner(ASGI_PORTS[index % len(ASGI_PORTS)]) for index in range(LEARNER_COUNT)]
    try:
        list(executor.map(start_talk_and_answer, learners))
        yield learners
    finally:
        for learner in learners:
            learner.stop_heartbeats()
