"""Calls the talk routes as the app does."""

from uuid import uuid4

import numpy as np
from django.core.files.uploadedfile import SimpleUploadedFile

from talks.models import Talk
from tutor.clips import SAMPLE_RATE, Clip

HEARTBEAT_INTERVAL_SECONDS = 20


def build_voiced_clip(seconds=2.0):
    """Returns a WAV file of harmonic syllables that passes as speech."""
    time = np.arange(int(seconds * SAMPLE_RATE)) / SAMPLE_RATE
    phase = 2 * np.pi * (150 * time + 3 * np.sin(2 * np.pi * 2 * time))
    voice = sum(np.sin(harmonic * phase) / harmonic for harmonic in range(1, 12))
    envelope = np.sin(2 * np.pi * 1.5 * time) ** 2
    return Clip(samples=(voice * envelope * 6000).astype(np.int16)).encode_wav()


def build_noise_clip(seconds=3.0, amplitude=200):
    noise = np.random.default_rng(0).normal(0, amplitude, int(seconds * SAMPLE_RATE))
    return Clip(samples=noise.astype(np.int16)).encode_wav()


class TalkDriver:
    def __init__(self, client, user, clock=None):
        self.client = client
        self.user = user
        self.clock = clock
        self.talk_id = None

    @property
    def path(self):
        return f"/talks/{self.talk_id}"

    def start(self, **fields):
        body = {"clientId": str(uuid4()), "scenarioId": "eating-out", **fields}
        response = self.client.post("/talks", body)
        if response.status_code == 201:
            self.talk_id = response.json()["id"]
        return response

    def submit(self, content=None, turn_id=None, **fields):
        clip = SimpleUploadedFile("clip.wav", build_voiced_clip() if content is None else content)
        body = {"turnId": str(turn_id or uuid4()), "clip": clip, **fields}
        return self.client.post(f"{self.path}/turns", body, format="multipart")

    def submit_answer(self, **fields):
        """Returns the turn's `answer`."""
        return self.submit(**fields).json()["turn"]["answer"]

    def send_heartbeat(self):
        return self.client.post(f"{self.path}/heartbeat").json()

    def advance_with_heartbeats(self, seconds):
        while seconds > 0:
            self.clock.shift(min(seconds, HEARTBEAT_INTERVAL_SECONDS))
            self.send_heartbeat()
            seconds -= HEARTBEAT_INTERVAL_SECONDS

    def end(self):
        return self.client.post(f"{self.path}/end").json()

    def get_talk(self):
        return self.client.get(self.path).json()

    def get_stored_talk(self):
        return Talk.objects.get(id=self.talk_id)

    def get_profile(self):
        return self.client.get("/me").json()

    def get_remaining_allowance(self):
        return self.get_profile()["entitlement"]["secondsRemaining"]


def join_tokens(tokens):
    return "".join(token["text"] for token in tokens)
